import { useRoute } from '@react-navigation/native';
import { createContext, useLayoutEffect, useRef, type Dispatch, type SetStateAction } from 'react';
import { useRequiredContext } from '../context/useRequiredContext';

/** Keyed by route name. */
export type TabActions = Record<string, { label: string; onPress: () => void }>;

export const TabActionContext = createContext<Dispatch<SetStateAction<TabActions>> | null>(null);

/** Supplies the accessible name and the action of the "+" button for the calling staff tab. */
export function useTabAction(label: string, onPress: () => void): void {
  const setActions = useRequiredContext(TabActionContext, 'StaffNavigator');
  const { name } = useRoute();
  const latestOnPress = useRef(onPress);
  useLayoutEffect(() => {
    latestOnPress.current = onPress;
  });
  useLayoutEffect(() => {
    const action = { label, onPress: () => latestOnPress.current() };
    setActions((actions) => ({ ...actions, [name]: action }));
  }, [label, name, setActions]);
}
