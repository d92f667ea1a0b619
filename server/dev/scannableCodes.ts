import { queryRows } from '../src/db/query.ts';
import type { Dependencies } from '../src/dependencies.ts';
import { getJapanDate } from '../src/time/japanTime.ts';
import { issueQrToken, type TokenPurpose } from '../src/tokens/qrToken.ts';

/** Returns valid, signed tokens that the browser's scanner stand-in offers instead of a camera. */
export async function listScannableCodes(dependencies: Dependencies) {
  const rows = await queryRows<{ purpose: TokenPurpose; id: string; label: string }>(
    dependencies.pool,
    `(SELECT 'check_in' AS purpose, reservations.id, profiles.name AS label
      FROM reservations JOIN fairs ON fairs.id = fair_id JOIN profiles USING (user_id)
      WHERE fairs.date = $1 AND reservations.status <> 'cancelled'
      ORDER BY reservations.created_at DESC LIMIT 20)
     UNION ALL
     (SELECT 'booth', exhibits.id, booth_no || ' ' || companies.name
      FROM exhibits JOIN fairs ON fairs.id = fair_id JOIN companies ON companies.id = company_id
      WHERE fairs.date = $1
      ORDER BY EXISTS (SELECT FROM users WHERE users.company_id = companies.id
                         AND email = 'recruiter@example.test') DESC, booth_no LIMIT 20)
     UNION ALL
     (SELECT 'exit', exit_requests.id, profiles.name
      FROM exit_requests JOIN profiles USING (user_id)
      WHERE confirmed_at IS NULL
      ORDER BY exit_requests.created_at DESC LIMIT 20)`,
    [getJapanDate(dependencies.clock.now())],
  );
  return rows.map(({ purpose, id, label }) => ({
    purpose,
    label,
    token: issueQrToken(dependencies, purpose, id).token,
  }));
}
