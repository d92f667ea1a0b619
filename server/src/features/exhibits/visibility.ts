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
