import { createContext, use } from 'react';
import { useTheme } from '../../context/ThemeContext';

/** The fill that contrasts with the nearest container. Card and Sheet provide it. */
export const FillContext = createContext<'surface' | 'field'>('surface');

export function useFillStyle() {
  return { backgroundColor: useTheme().colors[use(FillContext)] };
}
