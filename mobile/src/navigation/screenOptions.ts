import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

/** Screen and ListScreen draw the title bar. */
export const SCREEN_OPTIONS = { headerShown: false };

export function useStackScreenOptions(): NativeStackNavigationOptions {
  return { ...SCREEN_OPTIONS, animation: useReducedMotion() ? 'fade' : 'default' };
}
