import { useCallback, useEffect, useRef, useState } from 'react';
import type { MapCamera } from '@/services/map/mapView';

const CAMERA_THROTTLE_MS = 200;

/** The latest camera, throttled so that a gesture does not re-render the screen on every frame. */
export function useThrottledCamera(
  initialCamera: MapCamera,
): [MapCamera, (camera: MapCamera) => void] {
  const [camera, setCamera] = useState(initialCamera);
  const latestCameraRef = useRef(camera);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timerRef.current), []);
  const reportCamera = useCallback((nextCamera: MapCamera) => {
    latestCameraRef.current = nextCamera;
    timerRef.current ??= setTimeout(() => {
      timerRef.current = undefined;
      setCamera(latestCameraRef.current);
    }, CAMERA_THROTTLE_MS);
  }, []);
  return [camera, reportCamera];
}
