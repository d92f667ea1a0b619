import type { TFunction } from 'i18next';
import type { Schemas } from '../../api/types';
import type { BadgeProps } from '../../components/Badge';

const MAX_BADGE_COUNT = 2;
const MAJORITY_PERCENT = 50;

/** Returns a company's strongest local roots, or its head office's prefecture if it has none. */
export function getRootBadges(company: Schemas['Company'], t: TFunction): BadgeProps[] {
  const { foundedYear: year, localEmployeePercent: percent, localSiteCount: count } = company;
  const prefecture = t(`enums.prefecture.${company.hqPrefecture}`);
  const headOffice = t('exhibitors.roots.headOffice', { location: prefecture });
  const badges: BadgeProps[] = [];

  if (company.isLocal) {
    const label = year ? t('exhibitors.roots.since', { prefecture, year }) : headOffice;
    badges.push({ label, tone: 'primary', icon: 'house' });
  }
  if (company.hasNoRelocation) {
    badges.push({ label: t('exhibitors.roots.noRelocation'), tone: 'teal' });
  }
  if (company.hasReturnSupport) {
    badges.push({ label: t('exhibitors.roots.returnSupportBadge'), tone: 'teal' });
  }
  if (percent !== null && percent > MAJORITY_PERCENT) {
    badges.push({ label: t('exhibitors.roots.employeesBadge', { percent }), tone: 'teal' });
  }
  if (count) badges.push({ label: t('exhibitors.roots.sitesBadge', { count }) });

  return badges.length > 0 ? badges.slice(0, MAX_BADGE_COUNT) : [{ label: headOffice }];
}
