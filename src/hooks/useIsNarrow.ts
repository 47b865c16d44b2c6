import { useWindowDimensions } from 'react-native';

/** In points of unscaled text. */
const MIN_MULTI_COLUMN_WIDTH = 260;

/** Whether the text is so large for the window that it needs the full width of a row. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_MULTI_COLUMN_WIDTH;
}
