import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { showToast, ToastHost } from '../components/ui/Toast';
import { useRequestErrorListener } from '../hooks/useRequestErrorListener';
import { translateError } from '../utils/translateError';
import { useAuth } from './AuthContext';
import { DataProvider } from './DataProvider';
import { LanguageProvider, useTranslation } from './LanguageContext';
import { ServicesProvider, type Services } from './ServicesContext';
import { ThemeProvider } from './ThemeContext';

function UserLanguageProvider({ children }: PropsWithChildren) {
  const { user } = useAuth();
  return <LanguageProvider userLocale={user?.locale}>{children}</LanguageProvider>;
}

function RootToastHost() {
  const translator = useTranslation();
  useRequestErrorListener((error) => showToast(translateError(error, translator), 'error'));
  return <ToastHost />;
}

export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesProvider services={services}>
          <ThemeProvider>
            <DataProvider apiUrl={services.apiUrl} tokenStore={services.tokenStore}>
              <UserLanguageProvider>
                {children}
                <RootToastHost />
              </UserLanguageProvider>
            </DataProvider>
          </ThemeProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
