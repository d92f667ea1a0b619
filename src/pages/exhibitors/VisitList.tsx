import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { RowGroup } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useVisitList, type Visit } from './useVisitList';

function VisitRow({ visit, onPress }: { visit: Visit; onPress(): void }) {
  const { t } = useTranslation();
  const { companyName, boothNo, note, isMet } = visit;
  const status = t(isMet ? 'exhibitors.visits.met' : 'exhibitors.visits.notMet');

  return (
    <Touchable
      aria-label={`${t('exhibitors.booth', { boothNo })}, ${companyName}, ${status}`}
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
        <Text variant="label" color={isMet ? 'secondary' : 'foreground'} numberOfLines={2}>
          {companyName}
        </Text>
        {note !== null && (
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {note}
          </Text>
        )}
      </View>
      {isMet ? (
        <Icon name="check" size={24} color="success" isFilled />
      ) : (
        <View className="m-0.5 h-5 w-5 rounded-full border-[1.5px] border-dashed border-secondary" />
      )}
    </Touchable>
  );
}

/** The saved booths of a fair with their heading, or nothing while none is saved. */
export function VisitList({ fairId }: { fairId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const visits = useVisitList(fairId);
  const metCount = visits.filter(({ isMet }) => isMet).length;

  if (visits.length === 0) return null;
  return (
    <View className="gap-3">
      <SectionTitle
        title={t('exhibitors.visits.title')}
        detail={t('exhibitors.visits.progress', { metCount, totalCount: visits.length })}
      />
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
