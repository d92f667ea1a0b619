import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { SwitchRow } from '../../components/SwitchRow';
import { showToast } from '../../components/Toast';
import { useFailureMessage } from '../../hooks/useFailureMessage';
import { useServices } from '../../services/services';

const CATEGORY_STYLES = {
  announcements: { icon: 'calendar', tone: 'primary' },
  publishing: { icon: 'buildings', tone: 'teal' },
  reminders: { icon: 'alarm', tone: 'warning' },
  messages: { icon: 'messages', tone: 'success' },
  points: { icon: 'gift', tone: 'primary' },
} as const;

interface CategorySwitchProps {
  category: Schemas['PushCategory'];
  savedValue: boolean;
}

/** Shows the requested value while it is being saved, and the saved value again if that fails. */
export function CategorySwitch({ category, savedValue }: CategorySwitchProps) {
  const { t } = useTranslation();
  const { api, queryClient } = useServices();
  const getFailureMessage = useFailureMessage();
  const { queryKey } = api.queryOptions('get', '/me/notification-preferences');
  const update = api.useMutation('patch', '/me/notification-preferences', {
    // Mutations of one scope run in sequence, so that the last tap wins.
    scope: { id: 'notificationPreferences' },
    onSuccess: (preferences) => queryClient.setQueryData(queryKey, preferences),
    onError(error) {
      showToast(
        t('notifications.settings.saveFailed', { reason: getFailureMessage(error) }),
        'error',
      );
      // A request that timed out may still have been saved.
      void queryClient.invalidateQueries({ queryKey });
    },
  });
  const requestedValue = update.isPending ? update.variables.body[category] : undefined;

  return (
    <SwitchRow
      {...CATEGORY_STYLES[category]}
      title={t(`notifications.categories.${category}.title`)}
      subtitle={t(`notifications.categories.${category}.description`)}
      isOn={requestedValue ?? savedValue}
      onChange={(isOn) => update.mutate({ body: { [category]: isOn } })}
    />
  );
}
