import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useServices } from '../../services/services';
import { IconButton } from '../IconButton';
import { ScreenHeader } from '../ScreenHeader';
import { Text } from '../Text';
import { CameraPermissionPrompt } from './CameraPermissionPrompt';
import { createScanFilter } from './scanFilter';
import { ScanFrame, type FrameTone } from './ScanFrame';
import { useCameraPermission } from './useCameraPermission';

export type { FrameTone };

interface ScannerProps {
  title: string;
  subtitle?: ReactNode;
  leading: 'back' | 'account';
  /** One sentence under the frame. */
  hint?: string;
  frameTone?: FrameTone;
  /** Defers new codes, for example while a result is open. */
  isPaused?: boolean;
  /** Called once per code that comes into view. */
  onScan(text: string): void;
  /** Results, shown over the bottom of the camera image. */
  children?: ReactNode;
}

/** The full-screen QR scanner of reception, booth and exit. The camera runs only while visible. */
export function Scanner({
  title,
  subtitle,
  leading,
  hint,
  frameTone = 'idle',
  isPaused = false,
  onScan,
  children,
}: ScannerProps) {
  const { t } = useTranslation();
  const { camera } = useServices().device;
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isVisible = useIsScreenVisible();
  const { permission, requestPermission } = useCameraPermission();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isNewScan] = useState(createScanFilter);
  const resultsRef = useRef<ScrollView>(null);
  const isGranted = permission === 'granted';
  useKeepAwake();

  function handleDetection(text: string): void {
    if (!isNewScan(text, isPaused)) return;
    resultsRef.current?.scrollTo({ y: 0, animated: false });
    onScan(text);
  }

  return (
    <View className="flex-1 bg-viewfinder">
      {isVisible && <StatusBar style="light" />}
      {isVisible && isGranted && (
        <camera.Preview isTorchOn={isTorchOn} onDetect={handleDetection} />
      )}
      <View className="flex-1 bg-black/30" style={{ paddingTop: insets.top + 10 }}>
        <ScreenHeader
          isOverlay
          title={title}
          subtitle={subtitle}
          leading={leading}
          trailing={
            isGranted && (
              <IconButton
                icon="torch"
                label={t('scanner.torch')}
                background="overlay"
                isOn={isTorchOn}
                onPress={() => setIsTorchOn(!isTorchOn)}
              />
            )
          }
        />
        {permission && !isGranted && (
          <CameraPermissionPrompt permission={permission} onRequest={requestPermission} />
        )}
        {isGranted && (
          <>
            <View
              className={`flex-1 items-center overflow-hidden px-8 pb-3 ${isPaused ? 'min-h-0' : 'min-h-[110px]'}`}
            >
              {/* The frame keeps its position whatever the height of the results below it. */}
              <View className="max-h-12 flex-1" />
              <ScanFrame tone={frameTone} />
              {hint !== undefined && (
                <Text color="white" className="mt-4 text-center">
                  {hint}
                </Text>
              )}
            </View>
            <ScrollView
              ref={resultsRef}
              className="grow-0"
              style={{ marginBottom: bottomInset }}
              showsVerticalScrollIndicator={false}
              contentContainerStyle={{ gap: 10, paddingHorizontal: 16 }}
            >
              {children}
            </ScrollView>
          </>
        )}
      </View>
    </View>
  );
}
