import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface Size {
  width: number;
  height: number;
}

/** A view's size, null until it is laid out. A hidden tab reports none, and keeps its last. */
export function useSize(): [size: Size | null, onLayout: (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }, []);
  return [size, onLayout];
}
