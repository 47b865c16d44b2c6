import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import type { RootParamList } from './types';

export const RootStack = createNativeStackNavigator<RootParamList>();

/** For a screen that is closed with an X, and that a horizontal swipe must not dismiss. */
export function getModalOptions(isMotionReduced: boolean): NativeStackNavigationOptions {
  return { animation: isMotionReduced ? 'fade' : 'slide_from_bottom', gestureEnabled: false };
}
