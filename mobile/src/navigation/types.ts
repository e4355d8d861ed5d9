import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Booking, ClaimRequest } from '@stayfob/contracts';

export type AuthStackParamList = {
  SignIn: undefined;
  SignInCode: { email: string; resendDelaySeconds: number };
  Privacy: undefined;
};

/** The screens that ProfileSettings opens. */
type ProfileParamList = {
  Account: undefined;
  Privacy: undefined;
};

export type GuestTabParamList = {
  MyStay: { scannedCode?: string } | undefined;
  Room: undefined;
  Access: undefined;
  Profile: undefined;
};

export type GuestStackParamList = ProfileParamList & {
  GuestTabs: NavigatorScreenParams<GuestTabParamList> | undefined;
  Scan: undefined;
  CheckIn: { booking: Booking; claim: ClaimRequest };
  CheckOut: undefined;
};

export type StaffTabParamList = {
  Dashboard: undefined;
  Rooms: undefined;
  Areas: undefined;
  Stays: undefined;
};

export type StaffStackParamList = ProfileParamList & {
  StaffTabs: NavigatorScreenParams<StaffTabParamList> | undefined;
  Settings: undefined;
  RoomTypes: undefined;
  OfflineDevices: undefined;
  FailedCommands: undefined;
  RoomDetail: { roomId: string };
  DeviceTest: { roomId: string };
  AreaDetail: { areaId: string };
  /** The params are the initial filter. */
  AccessLog: { room_id?: string; area_id?: string; stay_id?: string } | undefined;
  StayDetail: { stayId: string };
  TodayStays: { today: 'arrivals' | 'departures' };
};

export type TabName = keyof GuestTabParamList | keyof StaffTabParamList;

type StackParamList = AuthStackParamList & GuestStackParamList & StaffStackParamList;

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type StackNavigation = StackScreenProps<keyof StackParamList>['navigation'];
