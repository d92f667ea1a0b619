import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Decoration } from '../../components/Decoration';
import { Monogram } from '../../components/Monogram';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import { useCompanyFormat } from './useCompanyFormat';

// A longer name wraps badly in the title's size.
const MAX_TITLE_LENGTHS = { latin: 30, japanese: 9 };

function isLongName(name: string): boolean {
  const script = /^[ -~]*$/.test(name) ? 'latin' : 'japanese';
  return name.length > MAX_TITLE_LENGTHS[script];
}

interface CompanyIntroductionProps {
  company: Schemas['Company'];
  exhibit?: Schemas['Exhibit'];
}

export function CompanyIntroduction({ company, exhibit }: CompanyIntroductionProps) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { formatIndustryAndSize } = useCompanyFormat();

  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <Decoration>
          <View className="rounded-card bg-surface p-[3px]">
            <Monogram name={company.name} size={60} />
          </View>
        </Decoration>
        <View className="flex-1">
          {language === 'ja' && (
            <Text variant="badge" color="secondary">
              {company.nameKana}
            </Text>
          )}
          <Text role="heading" variant={isLongName(company.name) ? 'heading' : 'title'}>
            {company.name}
          </Text>
          <View className="flex-row flex-wrap gap-x-2">
            <Text variant="caption" color="secondary">
              {formatIndustryAndSize(company)}
            </Text>
            {exhibit && (
              <Text variant="captionBold">
                {t('exhibitors.booth', { boothNo: exhibit.boothNo })}
              </Text>
            )}
          </View>
        </View>
      </View>
      {exhibit?.isMet && (
        <View className="flex-row">
          <Badge label={t('exhibitors.detail.met')} tone="success" icon="check" />
        </View>
      )}
      {company.summary !== '' && <Text>{company.summary}</Text>}
    </View>
  );
}
