import { buildFairJson } from '../fairs/fairSummary.ts';

/** The `GiftFairSchema` object of the joined `fairs` row. */
export const GIFT_FAIR_JSON = buildFairJson(['id', 'format', 'date']);

/** Returns a subquery that maps the brand ids in `column` to `GiftBrand` objects, in order. */
export function buildBrandArray(column: string): string {
  return `(
    SELECT coalesce(json_agg(json_build_object('id', gift_brands.id, 'name', gift_brands.name)
                             ORDER BY unit.unit_number), '[]')
    FROM unnest(${column}) WITH ORDINALITY AS unit (brand_id, unit_number)
    JOIN gift_brands ON gift_brands.id = unit.brand_id)`;
}
