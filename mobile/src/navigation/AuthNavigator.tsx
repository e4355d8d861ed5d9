import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { PrivacyScreen } from '../screens/Privacy/PrivacyScreen';
import { SignInCodeScreen } from '../screens/SignIn/SignInCodeScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { useStackScreenOptions } from './screenOptions';
import type { AuthStackParamList } from './types';

const Stack = createNativeStackNavigator<AuthStackParamList>();

export function AuthNavigator() {
  return (
    <Stack.Navigator screenOptions={useStackScreenOptions()}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </Stack.Navigator>
  );
}
