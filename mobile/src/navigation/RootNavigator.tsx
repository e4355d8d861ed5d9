import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useAuth } from '../context/AuthContext';
import { useTheme } from '../context/ThemeContext';
import { LaunchScreen } from '../screens/Launch/LaunchScreen';
import { AuthNavigator } from './AuthNavigator';
import { GuestNavigator } from './GuestNavigator';
import { StaffNavigator } from './StaffNavigator';

export function RootNavigator() {
  const { isLoading, user } = useAuth();
  const { colors, isDark } = useTheme();
  const theme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );
  const [isSessionRestored, setIsSessionRestored] = useState(true);

  if (isLoading) return <LaunchScreen />;
  if (!user && isSessionRestored) setIsSessionRestored(false);

  return (
    <NavigationContainer key={user?.role} theme={theme} documentTitle={{ enabled: false }}>
      {!user && <AuthNavigator />}
      {user?.role === 'guest' && <GuestNavigator isSessionRestored={isSessionRestored} />}
      {user?.role === 'staff' && <StaffNavigator />}
    </NavigationContainer>
  );
}
