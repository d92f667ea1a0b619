/**
 * Returns the publishing rule as a SQL condition on the tables `exhibits` and `fairs`.
 * `nowParameter` is the placeholder of the current instant, such as `$2`.
 */
export function buildVisibleExhibitCondition(nowParameter: `$${number}`): string {
  return `(
    NOT exhibits.is_withdrawn
    AND exhibits.published_at IS NOT NULL
    AND exhibits.published_at <= ${nowParameter}::timestamptz
    AND fairs.exhibitor_publish_from
      <= (${nowParameter}::timestamptz AT TIME ZONE 'Asia/Tokyo')::date
  )`;
}

/**
 * Returns a SQL condition on the table `companies`: the company has a visible exhibit, or the
 * seeker `userIdParameter` has met it.
 */
export function buildReadableCompanyCondition(
  userIdParameter: `$${number}`,
  nowParameter: `$${number}`,
): string {
  return `EXISTS (
    SELECT FROM exhibits JOIN fairs ON fairs.id = exhibits.fair_id
    WHERE exhibits.company_id = companies.id AND (
      ${buildVisibleExhibitCondition(nowParameter)}
      OR exhibits.id IN (SELECT exhibit_id FROM interviews WHERE user_id = ${userIdParameter})
    )
  )`;
}

/** A SQL expression on `exhibits` and `fairs`: the instant at which an exhibit became visible. */
export const VISIBLE_SINCE = `greatest(
  exhibits.published_at, fairs.exhibitor_publish_from::timestamp AT TIME ZONE 'Asia/Tokyo')`;
