import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ProfileCard } from '../../components/settings/ProfileCard';
import {
  AboutSection,
  AccountSection,
  PlanSection,
  PreferencesSection,
  PrivacySection,
} from '../../components/settings/SettingsSections';
import { SignOutButton } from '../../components/settings/SignOutButton';
import type {
  SettingsScreenProps,
  SettingsStackParams,
} from '../../types/routes/settings.type';

export function SettingsScreen({
  navigation,
}: SettingsScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const openScreen = (screenName: keyof SettingsStackParams): void =>
    navigation.navigate(screenName);

  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <ProfileCard onEdit={() => openScreen('EditProfile')} />
      <PlanSection onOpen={openScreen} />
      <PreferencesSection onOpen={openScreen} />
      <AccountSection onOpen={openScreen} />
      <PrivacySection onOpen={openScreen} />
      <AboutSection onOpen={openScreen} />
      <SignOutButton />
    </Screen>
  );
}
