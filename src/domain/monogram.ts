const LEGAL_FORM_PREFIX =
  /^((株式|有限|合同|合資|合名)会社|(一般|公益)?(社団|財団)法人|(医療|社会福祉|学校|特定非営利活動|NPO)法人(社団|財団)?|\([株有同資名社財医福学]\)|the\s)/i;

/** Returns the first letter of a name, skipping a legal form such as 株式会社 or ㈱. */
export function getMonogram(name: string): string {
  const normalizedName = name.normalize('NFKC').trim();
  const distinctName = normalizedName.replace(LEGAL_FORM_PREFIX, '').replace(/^[\s"'(「『【]+/, '');
  const [firstCharacter = ''] = [...(distinctName || normalizedName)];
  return firstCharacter.toUpperCase();
}
