import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { ListRow, RowGroup } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useServerTime';
import { useFormat } from '../../i18n/useFormat';

type PointEntry = Schemas['PointEntry'];

const APPEARANCES = {
  reserved_attendance: { icon: 'ticket', tone: 'teal' },
  interview: { icon: 'buildings', tone: 'success' },
  redemption: { icon: 'gift', tone: 'primary' },
  expiration: { icon: 'hourglass', tone: 'neutral' },
  void: { icon: 'closeCircle', tone: 'neutral' },
  reversal: { icon: 'undo', tone: 'warning' },
} as const;

function getLabelKey({ reason, amount }: PointEntry) {
  if (reason !== 'reversal') return reason;
  return amount < 0 ? 'checkInReversal' : 'redemptionReversal';
}

function EntryRow({ entry, today }: { entry: PointEntry; today: string }) {
  const { t } = useTranslation();
  const { formatNumber, formatTimestamp } = useFormat();
  const { reason, amount, company, createdAt } = entry;
  const label = t(`points.entries.${getLabelKey(entry)}`);
  const time = formatTimestamp(createdAt, today);

  return (
    <ListRow
      {...APPEARANCES[reason]}
      title={company?.name ?? label}
      subtitle={company ? `${label} · ${time}` : time}
      value={
        <Text variant="label" color={amount > 0 ? 'success' : 'secondary'} isTabular>
          {`${amount > 0 ? '+' : '−'}${formatNumber(Math.abs(amount))}`}
        </Text>
      }
    />
  );
}

export function EntryHistory({ entries }: { entries: PointEntry[] }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <>
      <SectionTitle title={t('points.history')} />
      <RowGroup>
        {entries.map((entry) => (
          <EntryRow key={entry.id} entry={entry} today={today} />
        ))}
      </RowGroup>
    </>
  );
}
