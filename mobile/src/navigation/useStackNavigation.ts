import { useNavigation } from '@react-navigation/native';
import type { StackNavigation } from './types';

/** Typed for every stack route. Select a tab with `popTo('GuestTabs', { screen: 'Room' })`. */
export function useStackNavigation() {
  return useNavigation<StackNavigation>();
}
