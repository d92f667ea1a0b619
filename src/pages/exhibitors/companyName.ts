const COMPANY_FORM = /^(株式|有限|合同)会社|(株式|有限|合同)会社$/;

/** Omits 株式会社 and the like, which would fill a line that is truncated. */
export function shortenCompanyName(name: string): string {
  return name.replace(COMPANY_FORM, '').trim() || name;
}
