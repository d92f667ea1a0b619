import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FigureRow } from '../../components/FigureRow';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormat } from '../../i18n/useFormat';
import { useServices } from '../../services/services';

const FIGURE_NAMES = ['pointBalance', 'giftCodeCount', 'pendingGiftCount'] as const;

/** The warning is complete without the seeker's own figures, which it adds once they are loaded. */
export function GiftWarning() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const navigation = useAppNavigation();
  const { data: summary } = useServices().api.useQuery('get', '/me/deletion-summary', undefined, {
    gcTime: 0,
    meta: { isPersisted: false, invalidateOn: ['points.changed', 'exit.changed'] },
  });

  return (
    <Card className="py-1">
      <ListRow
        icon="gift"
        tone="warning"
        title={t('account.deletion.gifts.title')}
        subtitle={t('account.deletion.gifts.detail')}
      />
      {summary && FIGURE_NAMES.some((name) => summary[name] > 0) && (
        <View className="gap-2 pb-3">
          <FigureRow
            tone="warning"
            figures={FIGURE_NAMES.map((name) => ({
              value: formatNumber(summary[name]),
              label: t(`account.deletion.gifts.${name}`),
            }))}
          />
          <Button
            variant="secondary"
            isCompact
            label={t('account.deletion.gifts.open')}
            onPress={() => navigation.popTo('SeekerTabs', { screen: 'Points' })}
          />
        </View>
      )}
    </Card>
  );
}
