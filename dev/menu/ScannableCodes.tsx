import { View } from 'react-native';
import { Button } from '../../src/components/Button';
import { SectionTitle } from '../../src/components/SectionTitle';
import { useStoreValue } from '../../src/services/store';
import type { CameraStandIn } from '../standIns/camera';
import { useDevRoute } from './devApi';

const PURPOSE_TITLES = { check_in: 'Check-in codes', booth: 'Booth codes', exit: 'Exit codes' };
const MAX_CODE_COUNT = 6;

interface ScannableCode {
  purpose: keyof typeof PURPOSE_TITLES;
  label: string;
  token: string;
}

interface ScannableCodesProps {
  apiUrl: string;
  camera: CameraStandIn;
  onScan(): void;
}

/** Offers signed codes to the camera stand-in while a scanner is open. */
export function ScannableCodes({ apiUrl, camera, onScan }: ScannableCodesProps) {
  const codes = useDevRoute<{ items: ScannableCode[] }>(`${apiUrl}/dev/codes`).data?.items ?? [];
  if (!useStoreValue(camera.activePreview)) return null;

  return Object.entries(PURPOSE_TITLES).map(([purpose, title]) => (
    <View key={purpose} className="gap-2">
      <SectionTitle title={title} detail="Tap to scan" />
      <View className="flex-row flex-wrap gap-2">
        {codes
          .filter((code) => code.purpose === purpose)
          .slice(0, MAX_CODE_COUNT)
          .map(({ label, token }, index) => (
            <Button
              key={index}
              label={label}
              variant="surface"
              isCompact
              onPress={() => {
                camera.detectCode(token);
                onScan();
              }}
            />
          ))}
      </View>
    </View>
  ));
}
