import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomMargin } from '../hooks/useBottomInset';
import { CONTENT_GAP } from '../theme/tokens';
import { Text } from './Text';

function SheetBackdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.45}
      accessibilityLabel={t('common.close')}
      accessibilityHint=""
    />
  );
}

function SheetBackground() {
  return <View className="absolute inset-0 rounded-t-sheet bg-surface" />;
}

function SheetHandle() {
  return <View className="mb-4 mt-2.5 h-1 w-10 self-center rounded-full bg-border" />;
}

interface SheetProps {
  title?: string;
  onClose(): void;
  children: ReactNode;
}

function PresentedSheet({ title, onClose, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      modalRef.current?.dismiss();
      return true;
    });
    return () => subscription.remove();
  }, []);

  // The library also reports the dismissal that follows an unmount, when the ref is already null.
  function handleDismiss(): void {
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      // By default the whole sheet is one accessibility element, which hides its controls on iOS.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + CONTENT_GAP}
      keyboardBlurBehavior="restore"
      backdropComponent={SheetBackdrop}
      handleComponent={SheetHandle}
      backgroundComponent={SheetBackground}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          className="gap-3 px-5"
          style={{ paddingBottom: useBottomMargin() }}
        >
          {title !== undefined && (
            <Text role="heading" variant="heading">
              {title}
            </Text>
          )}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/**
 * A bottom sheet that is open while it is mounted: `{isOpen && <Sheet onClose={...}>}`. Its content
 * renders at the app's root, so it sees the app-wide contexts but not those of its screen.
 */
export function Sheet(props: SheetProps) {
  // A sheet lies above every screen, so it would cover one that a notification opens.
  return useIsFocused() ? <PresentedSheet {...props} /> : null;
}
