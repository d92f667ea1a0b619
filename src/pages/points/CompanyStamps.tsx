import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Icon } from '../../components/Icon';
import { getMonogramTone } from '../../components/Monogram';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getMonogram } from '../../domain/monogram';
import { getGiftProgress, INTERVIEW_POINTS, POINTS_PER_GIFT } from '../../domain/points';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTheme } from '../../theme/ThemeProvider';
import { TONES } from '../../theme/tokens';

const COLUMN_COUNT = 5;
const CELL_CLASS_NAME = 'w-1/5 p-[5px]';
const CIRCLE_CLASS_NAME = 'aspect-square items-center justify-center rounded-full border-2';

function Stamp({ name, onPress }: { name: string; onPress(): void }) {
  const { colors } = useTheme();
  const { color, tintClassName } = TONES[getMonogramTone(name)];
  return (
    <Touchable aria-label={name} onPress={onPress} containerClassName={CELL_CLASS_NAME}>
      <View
        className={`${CIRCLE_CLASS_NAME} ${tintClassName}`}
        style={{ borderColor: colors[color] }}
      >
        <Text variant="heading" color={color} allowFontScaling={false}>
          {getMonogram(name)}
        </Text>
      </View>
    </Touchable>
  );
}

function EmptySlot({ earnsGift }: { earnsGift: boolean }) {
  return (
    <View aria-hidden className={CELL_CLASS_NAME}>
      <View
        className={`${CIRCLE_CLASS_NAME} border-dashed ${earnsGift ? 'border-primary' : 'border-border'}`}
      >
        {earnsGift ? (
          <Icon name="gift" color="primary" />
        ) : (
          <Text variant="badge" color="secondary" allowFontScaling={false}>
            +{INTERVIEW_POINTS}
          </Text>
        )}
      </View>
    </View>
  );
}

/** Returns the balance after each further interview, up to the end of the next gift's row. */
function listFutureBalances(balance: number, stampCount: number): number[] {
  const giftSlotNumber = stampCount + getGiftProgress(balance).missingInterviewCount;
  const slotCount = Math.ceil(giftSlotNumber / COLUMN_COUNT) * COLUMN_COUNT;
  return Array.from(
    { length: slotCount - stampCount },
    (_value, index) => balance + (index + 1) * INTERVIEW_POINTS,
  );
}

interface CompanyStampsProps {
  fairId: string;
  summary: Schemas['PointSummary'];
  hasEnded: boolean;
}

export function CompanyStamps({ fairId, summary, hasEnded }: CompanyStampsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const companies = summary.entries.flatMap(({ company }) => company ?? []).reverse();
  const futureBalances = hasEnded ? [] : listFutureBalances(summary.balance, companies.length);
  if (hasEnded && companies.length === 0) return null;

  return (
    <>
      <SectionTitle title={t('points.companiesMet')} detail={String(companies.length)} />
      <View className="flex-row flex-wrap rounded-card bg-surface p-[11px]">
        {companies.map(({ id, name }) => (
          <Stamp
            key={id}
            name={name}
            onPress={() => navigation.navigate('CompanyDetail', { companyId: id, fairId })}
          />
        ))}
        {futureBalances.map((balance) => (
          <EmptySlot key={balance} earnsGift={balance % POINTS_PER_GIFT === 0} />
        ))}
      </View>
    </>
  );
}
