export type SettingsStackParams = { Settings: undefined };
