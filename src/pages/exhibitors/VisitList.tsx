import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { RowGroup } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useVisitList, type Visit } from './useVisitList';

export function describeVisit({ boothNo, companyName, isMet }: Visit, t: TFunction): string {
  const status = t(isMet ? 'exhibitors.visits.met' : 'exhibitors.visits.notMet');
  return `${t('exhibitors.booth', { boothNo })}, ${companyName}, ${status}`;
}

export function VisitMark({ isMet }: { isMet: boolean }) {
  if (isMet) return <Icon name="check" size={24} color="success" isFilled />;
  return (
    <View className="m-0.5 h-5 w-5 rounded-full border-[1.5px] border-dashed border-secondary" />
  );
}

export function VisitListTitle({ visits }: { visits: Visit[] }) {
  const { t } = useTranslation();
  const counts = {
    metCount: visits.filter(({ isMet }) => isMet).length,
    totalCount: visits.length,
  };
  return (
    <SectionTitle
      title={t('exhibitors.visits.title')}
      detail={visits.length > 0 ? t('exhibitors.visits.progress', counts) : undefined}
    />
  );
}

function VisitRow({ visit, onPress }: { visit: Visit; onPress(): void }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { companyName, boothNo, note, isMet } = visit;

  return (
    <Touchable
      aria-label={describeVisit(visit, t)}
      accessibilityHint={note ?? undefined}
      onPress={onPress}
      className="min-h-[60px] flex-row items-center gap-3 py-2.5"
    >
      <View
        className={`min-h-[40px] min-w-[52px] max-w-[35%] items-center justify-center rounded-icon px-2 ${isMet ? 'bg-success-tint' : 'bg-primary-tint'}`}
      >
        <Text variant="captionBold" color={isMet ? 'success' : 'primary'} isTabular>
          {boothNo}
        </Text>
      </View>
      <View className="flex-1">
        <Text
          variant="label"
          color={isMet ? 'secondary' : 'foreground'}
          numberOfLines={isLargeText ? 4 : 2}
        >
          {companyName}
        </Text>
        {note !== null && (
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {note}
          </Text>
        )}
      </View>
      <VisitMark isMet={isMet} />
    </Touchable>
  );
}

/** The saved booths of a fair with their heading, or nothing while none is saved. */
export function VisitList({ fairId }: { fairId: string }) {
  const navigation = useAppNavigation();
  const visits = useVisitList(fairId);

  if (visits.length === 0) return null;
  return (
    <View className="gap-3">
      <VisitListTitle visits={visits} />
      <RowGroup>
        {visits.map((visit) => (
          <VisitRow
            key={visit.companyId}
            visit={visit}
            onPress={() =>
              navigation.navigate('CompanyDetail', { companyId: visit.companyId, fairId })
            }
          />
        ))}
      </RowGroup>
    </View>
  );
}
