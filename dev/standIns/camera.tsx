import { useEffect } from 'react';
import { RadialGlow } from '../../src/components/Backdrop';
import type { CameraPermission, CameraPreviewProps } from '../../src/device/camera';
import { createStore } from '../../src/services/store';

export type CameraStandIn = ReturnType<typeof createCameraStandIn>;

/** A camera that sees whatever text is passed to `detectCode`. */
export function createCameraStandIn() {
  const permission = createStore<CameraPermission>('granted');
  const activePreview = createStore<CameraPreviewProps | null>(null);

  function Preview({ isTorchOn, onDetect }: CameraPreviewProps) {
    useEffect(() => {
      activePreview.setValue({ isTorchOn, onDetect });
      return () => activePreview.setValue(null);
    }, [isTorchOn, onDetect]);
    return (
      <RadialGlow color="#A8A29E" opacity={isTorchOn ? 1 : 0.7} x="50%" y="32%" radius="75%" />
    );
  }

  return {
    permission,
    activePreview,
    Preview,
    getPermission: async () => permission.getValue(),
    async requestPermission() {
      if (permission.getValue() !== 'blocked') permission.setValue('granted');
      return permission.getValue();
    },
    detectCode: (text: string) => activePreview.getValue()?.onDetect(text),
  };
}
