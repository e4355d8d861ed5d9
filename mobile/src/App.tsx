import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import displayFont from '../assets/fonts/Outfit-Bold.ttf';
import { AppProviders } from './context/AppProviders';
import type { Services } from './context/ServicesContext';
import { RootNavigator } from './navigation/RootNavigator';
import { LaunchScreen } from './screens/Launch/LaunchScreen';
import { DISPLAY_FONT_FAMILY } from './theme';

export function App({ services }: { services: Services }) {
  // After a font error the app starts with the system face.
  const [isFontLoaded, fontError] = useFonts({ [DISPLAY_FONT_FAMILY]: displayFont });
  return (
    <AppProviders services={services}>
      <StatusBar style="auto" />
      {isFontLoaded || fontError ? <RootNavigator /> : <LaunchScreen />}
    </AppProviders>
  );
}
