import { queryRows } from '../../db/query.ts';
import { GIFT_BRANDS_SHEET, GIFT_CODES_SHEET } from '../workbook/sheets.ts';
import type { ImportContext } from './context.ts';
import { readRows } from './readRows.ts';
import { loadStoredRows, saveRows } from './saveRows.ts';

interface StoredCode {
  id: string;
  code: string;
  brandId: string;
  isIssued: boolean;
}

export async function importGiftBrands(context: ImportContext): Promise<void> {
  const storedBrands = await loadStoredRows(context, GIFT_BRANDS_SHEET);
  const rows = await readRows(context, GIFT_BRANDS_SHEET);
  const updates = rows.map(({ key, values }) => ({ key, stored: storedBrands.get(key), values }));
  await saveRows(context, GIFT_BRANDS_SHEET, updates);
}

export async function importGiftCodes(context: ImportContext): Promise<void> {
  const { transaction, changes } = context;
  const rows = await readRows(context, GIFT_CODES_SHEET);
  const codes = await queryRows<StoredCode>(
    transaction,
    `SELECT id, code, brand_id AS "brandId", redemption_id IS NOT NULL AS "isIssued"
     FROM gift_codes JOIN unnest($1::text[]) AS listed (code) USING (code)`,
    [rows.map(({ key }) => key)],
  );
  const storedCodes = new Map(codes.map((stored) => [stored.code, stored]));

  const newCodes = [];
  const withdrawnIds = [];
  for (const { values, addFault } of rows) {
    const stored = storedCodes.get(values.code);
    if (!stored) {
      if (!values.is_withdrawn) newCodes.push(values);
    } else if (values.is_withdrawn) {
      if (stored.isIssued) addFault('is_withdrawn', 'The code has already been given to a seeker');
      else withdrawnIds.push(stored.id);
    } else if (stored.brandId !== values.brand_id) {
      addFault('brand_id', 'The code is stored under another brand. Withdraw it first');
    }
  }

  const removedCodes = await queryRows(
    transaction,
    'DELETE FROM gift_codes WHERE id = ANY($1) AND redemption_id IS NULL RETURNING id',
    [withdrawnIds],
  );
  await queryRows(
    transaction,
    'INSERT INTO gift_codes (brand_id, code) SELECT * FROM unnest($1::uuid[], $2::text[])',
    [newCodes.map((values) => values.brand_id), newCodes.map((values) => values.code)],
  );
  newCodes.forEach(() => changes.push({ sheet: GIFT_CODES_SHEET, action: 'created' }));
  removedCodes.forEach(() => changes.push({ sheet: GIFT_CODES_SHEET, action: 'removed' }));
}
