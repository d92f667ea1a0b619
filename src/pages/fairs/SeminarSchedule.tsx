import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Decoration } from '../../components/Decoration';
import { ListRow, RowGroup } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useServerTime } from '../../hooks/useServerTime';
import { getJapanTime } from '../../i18n/japanTime';
import { getSeminarEnd, getSeminarPhase } from './seminarTimes';

const PHASE_TONES = { ended: 'neutral', running: 'success', next: 'warning' } as const;

function SeminarRow({ seminar, fair }: { seminar: Schemas['Seminar']; fair: Schemas['Fair'] }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const phase = useServerTime((now) => getSeminarPhase(seminar, fair.seminars, now), 10_000);
  const isFairHeld = fair.status === 'scheduled' || fair.status === 'open';
  const color = phase === 'ended' ? 'secondary' : 'foreground';

  return (
    <View accessible className={`py-3.5 ${isLargeText ? 'gap-1' : 'flex-row gap-3'}`}>
      <View className={isLargeText ? 'flex-row items-center gap-2' : 'items-end'}>
        <Text variant="label" color={color} isTabular>
          {getJapanTime(seminar.startAt)}
        </Text>
        <Text variant="caption" color="secondary" isTabular>
          {isLargeText && '– '}
          {getJapanTime(getSeminarEnd(seminar))}
        </Text>
      </View>
      <Decoration>
        <View
          className={`w-[3px] rounded-full ${isFairHeld && phase === 'running' ? 'bg-success' : 'bg-border'}`}
        />
      </Decoration>
      <View className={`gap-1 ${isLargeText ? '' : 'flex-1'}`}>
        <Text variant="label" color={color}>
          {seminar.title}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="caption" color="secondary" className="shrink">
            {seminar.room}
          </Text>
          {isFairHeld && phase !== 'later' && (
            <Badge label={t(`fairs.seminars.${phase}`)} tone={PHASE_TONES[phase]} />
          )}
        </View>
      </View>
    </View>
  );
}

export function SeminarSchedule({ fair }: { fair: Schemas['Fair'] }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('fairs.seminars.title')} />
      <RowGroup>
        {fair.seminars.map((seminar) => (
          <SeminarRow key={seminar.id} seminar={seminar} fair={fair} />
        ))}
        {fair.seminars.length === 0 && (
          <ListRow
            icon="seminar"
            tone="neutral"
            title={t('fairs.seminars.emptyTitle')}
            subtitle={t('fairs.seminars.emptyMessage')}
          />
        )}
      </RowGroup>
    </>
  );
}
