import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type AuthStackParamList = {
  SignIn: undefined;
  SignInCode: { email: string; resendDelaySeconds: number };
};

export type GuestTabParamList = {
  MyStay: undefined;
  Room: undefined;
  Access: undefined;
  Profile: undefined;
};

export type GuestStackParamList = {
  GuestTabs: NavigatorScreenParams<GuestTabParamList> | undefined;
};

export type StaffTabParamList = {
  Dashboard: undefined;
  Rooms: undefined;
  Areas: undefined;
  Stays: undefined;
};

export type StaffStackParamList = {
  StaffTabs: NavigatorScreenParams<StaffTabParamList> | undefined;
  /** The params are the initial filter. */
  AccessLog: { room_id?: string; area_id?: string; stay_id?: string } | undefined;
};

export type TabName = keyof GuestTabParamList | keyof StaffTabParamList;

type StackParamList = AuthStackParamList & GuestStackParamList & StaffStackParamList;

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type StackNavigation = StackScreenProps<keyof StackParamList>['navigation'];
