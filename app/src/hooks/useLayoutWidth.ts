import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Measures a view for an SVG chart. `width` is 0 until the first layout. */
export function useLayoutWidth(): { width: number; onLayout: (event: LayoutChangeEvent) => void } {
  const [width, setWidth] = useState(0);
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A screen under the current one measures 0 and keeps its last width.
    if (layout.width > 0) setWidth(layout.width);
  }, []);
  return { width, onLayout };
}
