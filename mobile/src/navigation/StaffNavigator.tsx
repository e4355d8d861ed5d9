import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { AccessLogScreen } from '../screens/AccessLog/AccessLogScreen';
import { AccountScreen } from '../screens/Account/AccountScreen';
import { AreaDetailScreen } from '../screens/Areas/AreaDetailScreen';
import { AreasScreen } from '../screens/Areas/AreasScreen';
import { DashboardScreen } from '../screens/Dashboard/DashboardScreen';
import { FailedCommandsScreen } from '../screens/Dashboard/FailedCommandsScreen';
import { OfflineDevicesScreen } from '../screens/Dashboard/OfflineDevicesScreen';
import { PrivacyScreen } from '../screens/Privacy/PrivacyScreen';
import { DeviceTestScreen } from '../screens/Rooms/DeviceTestScreen';
import { RoomDetailScreen } from '../screens/Rooms/RoomDetailScreen';
import { RoomsScreen } from '../screens/Rooms/RoomsScreen';
import { RoomTypesScreen } from '../screens/Settings/RoomTypesScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { StayDetailScreen } from '../screens/StayDetail/StayDetailScreen';
import { StaysScreen } from '../screens/Stays/StaysScreen';
import { TodayStaysScreen } from '../screens/Stays/TodayStaysScreen';
import { SCREEN_OPTIONS, useStackScreenOptions } from './screenOptions';
import { TabActionContext, type TabActions } from './TabActionContext';
import { TabBar } from './TabBar';
import type { StaffStackParamList, StaffTabParamList } from './types';

const Tabs = createBottomTabNavigator<StaffTabParamList>();
const Stack = createNativeStackNavigator<StaffStackParamList>();

function StaffTabs() {
  const [actions, setActions] = useState<TabActions>({});
  return (
    <TabActionContext value={setActions}>
      <Tabs.Navigator
        screenOptions={SCREEN_OPTIONS}
        tabBar={(props) => <TabBar {...props} actions={actions} />}
      >
        <Tabs.Screen name="Dashboard" component={DashboardScreen} />
        <Tabs.Screen name="Rooms" component={RoomsScreen} />
        <Tabs.Screen name="Areas" component={AreasScreen} />
        <Tabs.Screen name="Stays" component={StaysScreen} />
      </Tabs.Navigator>
    </TabActionContext>
  );
}

export function StaffNavigator() {
  return (
    <Stack.Navigator screenOptions={useStackScreenOptions()}>
      <Stack.Screen name="StaffTabs" component={StaffTabs} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="RoomTypes" component={RoomTypesScreen} />
      <Stack.Screen name="OfflineDevices" component={OfflineDevicesScreen} />
      <Stack.Screen name="FailedCommands" component={FailedCommandsScreen} />
      <Stack.Screen name="RoomDetail" component={RoomDetailScreen} />
      <Stack.Screen name="DeviceTest" component={DeviceTestScreen} />
      <Stack.Screen name="AreaDetail" component={AreaDetailScreen} />
      <Stack.Screen name="AccessLog" component={AccessLogScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="StayDetail" component={StayDetailScreen} />
      <Stack.Screen name="TodayStays" component={TodayStaysScreen} />
    </Stack.Navigator>
  );
}
