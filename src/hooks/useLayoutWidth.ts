import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** The width of the view that is given the returned `onLayout` handler; 0 before its layout. */
export function useLayoutWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  return [width, (event) => setWidth(event.nativeEvent.layout.width)];
}
