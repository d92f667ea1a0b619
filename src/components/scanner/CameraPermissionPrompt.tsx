import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import type { CameraPermission } from '../../device/camera';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ScrollContent } from '../ScrollContent';

interface CameraPermissionPromptProps {
  permission: Exclude<CameraPermission, 'granted'>;
  onRequest(): void;
}

export function CameraPermissionPrompt({ permission, onRequest }: CameraPermissionPromptProps) {
  const { t } = useTranslation();
  const requestAction = { label: t('scanner.allowCamera'), onPress: onRequest };
  const settingsAction = {
    label: t('common.openSettings'),
    onPress: () => void Linking.openSettings(),
  };

  return (
    <ScrollContent isCentered>
      <EmptyState
        icon={permission === 'undetermined' ? 'camera' : 'cameraOff'}
        title={t(`scanner.${permission}.title`)}
        message={t(`scanner.${permission}.message`)}
        action={permission === 'blocked' ? settingsAction : requestAction}
      />
      {permission === 'denied' && <Button variant="surface" {...settingsAction} />}
    </ScrollContent>
  );
}
