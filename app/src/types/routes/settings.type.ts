import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type SettingsStackParams = {
  Settings: undefined;
  EditProfile: undefined;
  Targets: undefined;
  Units: undefined;
  TimeZone: undefined;
  Reminders: undefined;
  HealthConnect: undefined;
  Subscription: undefined;
  Passkeys: undefined;
  DataExport: undefined;
  DeleteAccount: undefined;
  Licenses: undefined;
};

export type SettingsScreenProps<Name extends keyof SettingsStackParams> =
  NativeStackScreenProps<SettingsStackParams, Name>;
