import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Decoration } from '../../components/Decoration';
import { IconButton } from '../../components/IconButton';
import { Monogram } from '../../components/Monogram';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { useFormat } from '../../i18n/useFormat';

const STATUS_BADGES = {
  issued: { tone: 'success', icon: 'check' },
  pending: { tone: 'warning', icon: 'clock' },
  failed: { tone: 'neutral', icon: 'undo' },
} as const;

function GiftCode({ brandName, code }: { brandName: string; code: string }) {
  const { t } = useTranslation();

  async function copyCode(): Promise<void> {
    const isCopied = await setStringAsync(code).catch(() => false);
    if (isCopied) showToast(t('common.copied'));
    else showToast(t('points.gifts.copyFailed'), 'error');
  }

  return (
    <View className="flex-row items-center gap-1 rounded-chip border border-dashed border-border bg-field py-0.5 pl-3.5 pr-1">
      <Text selectable variant="label" isTabular className="min-w-0 flex-1 py-2 tracking-[0.5px]">
        {code}
      </Text>
      <IconButton
        icon="copy"
        color="primary"
        background="none"
        label={t('points.gifts.copy', { brand: brandName, code })}
        onPress={copyCode}
      />
    </View>
  );
}

export function RedemptionCard({ redemption }: { redemption: Schemas['GiftRedemption'] }) {
  const { t } = useTranslation();
  const { formatFairLabel } = useFormat();
  const { fair, status, brands, codes } = redemption;

  return (
    <Card className="gap-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="caption" color="secondary" className="shrink">
          {formatFairLabel(fair, 'withYear')}
        </Text>
        <Badge {...STATUS_BADGES[status]} label={t(`points.gifts.status.${status}`)} />
      </View>
      {brands.map(({ name }, unitIndex) => (
        <View key={unitIndex} className="gap-2">
          <View className="flex-row items-center gap-3">
            <Decoration>
              <Monogram name={name} size={36} />
            </Decoration>
            <View className="flex-1">
              <Text variant="label">{name}</Text>
              {status !== 'issued' && (
                <Text variant="caption" color="secondary">
                  {t(`points.gifts.${status}Detail`)}
                </Text>
              )}
            </View>
          </View>
          {codes[unitIndex] !== undefined && <GiftCode brandName={name} code={codes[unitIndex]} />}
        </View>
      ))}
    </Card>
  );
}
