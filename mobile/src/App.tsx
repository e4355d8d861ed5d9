import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect } from 'react';
import displayFont from '../assets/fonts/Outfit-Bold.ttf';
import { ErrorBoundary } from './components/ErrorBoundary';
import { AppProviders } from './context/AppProviders';
import { useAuth } from './context/AuthContext';
import { useServices, type Services } from './context/ServicesContext';
import { RootNavigator } from './navigation/RootNavigator';
import { LaunchScreen } from './screens/Launch/LaunchScreen';
import { RestartScreen } from './screens/Launch/RestartScreen';
import { DISPLAY_FONT_FAMILY } from './theme';

/** Precedes ErrorBoundary, so that its layout effect runs before a report of the same commit. */
function CrashReportUser() {
  const { crashReporter } = useServices();
  const { user } = useAuth();
  useLayoutEffect(() => crashReporter?.setUser(user), [crashReporter, user]);
  return null;
}

export function App({ services }: { services: Services }) {
  // After a font error the app starts with the system face.
  const [isFontLoaded, fontError] = useFonts({ [DISPLAY_FONT_FAMILY]: displayFont });
  return (
    <AppProviders services={services}>
      <StatusBar style="auto" />
      <CrashReportUser />
      <ErrorBoundary fallback={<RestartScreen />} crashReporter={services.crashReporter}>
        {isFontLoaded || fontError ? <RootNavigator /> : <LaunchScreen />}
      </ErrorBoundary>
    </AppProviders>
  );
}
