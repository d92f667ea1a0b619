import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { Icon } from './Icon';
import { Text } from './Text';

function ToastContent({ type, text1 }: ToastConfigParams<unknown>) {
  return (
    <View
      className="mx-4 min-h-[56px] flex-row items-center gap-2.5 self-stretch rounded-control bg-tab-bar px-4 py-3"
      // The header's buttons under the toast stay usable.
      style={{ pointerEvents: 'none' }}
    >
      <Icon name={type === 'error' ? 'warning' : 'check'} color="white" isFilled />
      <Text variant="captionBold" color="white" className="shrink">
        {text1}
      </Text>
    </View>
  );
}

function renderToast(params: ToastConfigParams<unknown>) {
  return params.text1 ? <ToastContent {...params} /> : null;
}

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast topOffset={insets.top + 8} config={{ success: renderToast, error: renderToast }} />;
}

export function showToast(message: string, type: 'success' | 'error' = 'success'): void {
  Toast.show({ type, text1: message, visibilityTime: type === 'error' ? 5000 : 2500 });
  AccessibilityInfo.announceForAccessibility(message);
}
