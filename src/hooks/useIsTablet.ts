import { useWindowDimensions } from 'react-native';

import { sizes } from '../theme';

/** Whether the window is wider than the content column, so that content need not fill it. */
export function useIsTablet(): boolean {
  return useWindowDimensions().width > sizes.maxContentWidth;
}
