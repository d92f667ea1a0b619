import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ChipRow } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { shortenCompanyName } from './companyName';
import { useVisitList } from './useVisitList';
import { describeVisit, VisitListTitle, VisitMark } from './VisitList';

const MAX_NAME_WIDTH = 96;

/**
 * The visit list as one scrolling row. Its height does not depend on the number of visits, so that
 * saving a company does not move the cards below it.
 */
export function VisitStrip({ fairId }: { fairId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const visits = useVisitList(fairId);
  const { fontScale } = useWindowDimensions();

  return (
    <View className="gap-2">
      <VisitListTitle visits={visits} />
      {visits.length === 0 ? (
        <View className="min-h-[52px] flex-row items-center gap-2 rounded-control border border-dashed border-secondary px-3 py-1">
          <Icon name="heart" size={18} color="secondary" />
          <Text variant="caption" color="secondary" className="flex-1">
            {t('exhibitors.visits.hint')}
          </Text>
        </View>
      ) : (
        <ChipRow>
          {visits.map((visit) => (
            <Touchable
              key={visit.companyId}
              aria-label={describeVisit(visit, t)}
              onPress={() =>
                navigation.navigate('CompanyDetail', { companyId: visit.companyId, fairId })
              }
              className="min-h-[52px] flex-row items-center gap-2 rounded-control bg-surface py-1 pl-2.5 pr-3.5"
            >
              <VisitMark isMet={visit.isMet} />
              <View style={{ maxWidth: MAX_NAME_WIDTH * fontScale }}>
                <Text variant="captionBold">{visit.boothNo}</Text>
                <Text variant="caption" color="secondary" numberOfLines={1}>
                  {shortenCompanyName(visit.companyName)}
                </Text>
              </View>
            </Touchable>
          ))}
        </ChipRow>
      )}
    </View>
  );
}
