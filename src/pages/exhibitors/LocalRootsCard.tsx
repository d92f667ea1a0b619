import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Decoration } from '../../components/Decoration';
import { FigureRow, type Figure } from '../../components/FigureRow';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useServerTime';
import { useFormat } from '../../i18n/useFormat';
import { useCompanyFormat } from './useCompanyFormat';

/** Returns the figures that the company has stated, which may be none. */
function useFigures(company: Schemas['Company']): Figure[] {
  const { t } = useTranslation();
  const currentYear = Number(useToday().slice(0, 4));
  const { foundedYear, localEmployeePercent, localSiteCount, isLocal } = company;
  const figures: Figure[] = [];

  if (foundedYear !== null) {
    const count = currentYear - foundedYear;
    figures.push(
      isLocal && count > 0
        ? {
            value: t('exhibitors.roots.yearsValue', { number: count }),
            label: t('exhibitors.roots.yearsHere', { count }),
          }
        : {
            value: t('exhibitors.roots.yearsValue', { number: foundedYear }),
            label: t('exhibitors.roots.founded'),
          },
    );
  }
  if (localEmployeePercent !== null) {
    figures.push({ value: `${localEmployeePercent}%`, label: t('exhibitors.roots.employees') });
  }
  if (localSiteCount !== null) {
    const label = t('exhibitors.roots.sites', { count: localSiteCount });
    figures.push({ value: String(localSiteCount), label });
  }
  return figures;
}

export function LocalRootsCard({ company, jobPostings }: Schemas['CompanyDetail']) {
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const { formatLocation } = useCompanyFormat();
  const figures = useFigures(company);
  const location = formatLocation(company.hqPrefecture, company.hqCity);
  const workPrefectures = [
    ...new Set(jobPostings.map(({ prefecture }) => t(`enums.prefecture.${prefecture}`))),
  ];
  const hasPolicy = company.hasNoRelocation || company.hasReturnSupport;

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Decoration>
          <IconTile icon="house" />
        </Decoration>
        <View className="flex-1">
          <Text role="heading" variant="label">
            {t('exhibitors.roots.title')}
          </Text>
          <Text variant="caption" color="secondary">
            {t('exhibitors.roots.headOffice', { location })}
          </Text>
        </View>
      </View>
      {figures.length > 0 && <FigureRow figures={figures} />}
      {hasPolicy && (
        <View className="flex-row flex-wrap gap-1.5">
          {company.hasNoRelocation && (
            <Badge label={t('exhibitors.roots.noRelocation')} tone="teal" icon="check" />
          )}
          {company.hasReturnSupport && (
            <Badge label={t('exhibitors.roots.returnSupport')} tone="teal" icon="check" />
          )}
        </View>
      )}
      {!hasPolicy && workPrefectures.length > 0 && (
        <View className="flex-row">
          <Badge
            label={t('exhibitors.roots.hiringIn', { prefectures: formatList(workPrefectures) })}
            icon="location"
          />
        </View>
      )}
      {company.localTies ? (
        <Text variant="caption" color="secondary">
          {company.localTies}
        </Text>
      ) : null}
    </Card>
  );
}
