import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useCheckOutToast } from '../hooks/useCheckOutToast';
import { useGuestStay } from '../hooks/useGuestStay';
import { AccessScreen } from '../screens/Access/AccessScreen';
import { AccountScreen } from '../screens/Account/AccountScreen';
import { CheckInScreen } from '../screens/CheckIn/CheckInScreen';
import { CheckOutScreen } from '../screens/CheckOut/CheckOutScreen';
import { LaunchScreen } from '../screens/Launch/LaunchScreen';
import { MyStayScreen } from '../screens/MyStay/MyStayScreen';
import { ProfileScreen } from '../screens/Profile/ProfileScreen';
import { PrivacyScreen } from '../screens/Privacy/PrivacyScreen';
import { RoomScreen } from '../screens/Room/RoomScreen';
import { ScanScreen } from '../screens/Scan/ScanScreen';
import { SCREEN_OPTIONS, useStackScreenOptions } from './screenOptions';
import { TabBar } from './TabBar';
import type { GuestStackParamList, GuestTabParamList } from './types';

const Tabs = createBottomTabNavigator<GuestTabParamList>();
const Stack = createNativeStackNavigator<GuestStackParamList>();

interface GuestNavigatorProps {
  /** True if the app launched signed in, false after a sign-in. */
  isSessionRestored: boolean;
}

function GuestTabs({ isSessionRestored }: GuestNavigatorProps) {
  const { data: stay, isFetched } = useGuestStay();
  useCheckOutToast();
  // The initial tab depends on the stay, which is normally cached.
  if (isSessionRestored && stay === undefined && !isFetched) return <LaunchScreen />;
  return (
    <Tabs.Navigator
      initialRouteName={isSessionRestored && stay ? 'Room' : 'MyStay'}
      backBehavior="history"
      screenOptions={SCREEN_OPTIONS}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="MyStay" component={MyStayScreen} />
      <Tabs.Screen name="Room" component={RoomScreen} />
      <Tabs.Screen name="Access" component={AccessScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}

export function GuestNavigator(props: GuestNavigatorProps) {
  return (
    <Stack.Navigator screenOptions={useStackScreenOptions()}>
      <Stack.Screen name="GuestTabs">{() => <GuestTabs {...props} />}</Stack.Screen>
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Scan" component={ScanScreen} />
      <Stack.Screen name="CheckIn" component={CheckInScreen} />
      <Stack.Screen name="CheckOut" component={CheckOutScreen} />
    </Stack.Navigator>
  );
}
