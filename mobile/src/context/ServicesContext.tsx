import type { LocalDate, User } from '@stayfob/contracts';
import { createContext, type ComponentType, type PropsWithChildren } from 'react';
import type { TokenStore } from '../api/TokenStore';
import { useRequiredContext } from './useRequiredContext';

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  /** The accessible name. */
  label: string;
  /** `YYYY-MM-DD` or `HH:MM`, by `mode`; empty while unset. */
  value: string;
  onChange: (value: string) => void;
  minimumDate?: LocalDate;
  invalid?: boolean;
  disabled?: boolean;
}

export interface QrScannerProps {
  onScan: (text: string) => void;
}

export interface CrashReporter {
  setUser(user: Pick<User, 'id' | 'role'> | null): void;
  reportError(error: unknown, componentStack?: string | null): void;
}

/** What an entry point passes to the app because it differs by platform. */
export interface Services {
  apiUrl: string;
  tokenStore: TokenStore;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  /** Without it, a booking code is typed or pasted. */
  QrScanner?: ComponentType<QrScannerProps>;
  crashReporter?: CrashReporter;
}

const ServicesContext = createContext<Services | null>(null);

export function ServicesProvider({
  services,
  children,
}: PropsWithChildren<{ services: Services }>) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesProvider');
}
