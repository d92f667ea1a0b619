import { useEffect, useState } from 'react';
import type { CameraPermission } from '../../device/camera';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useServices } from '../../services/services';

/** Reads the permission whenever the screen becomes visible, as after a visit to the settings. */
export function useCameraPermission() {
  const { camera } = useServices().device;
  const isVisible = useIsScreenVisible();
  const [permission, setPermission] = useState<CameraPermission>();

  useEffect(() => {
    if (isVisible) void camera.getPermission().then(setPermission);
  }, [camera, isVisible]);

  return {
    permission,
    requestPermission: () => void camera.requestPermission().then(setPermission),
  };
}
