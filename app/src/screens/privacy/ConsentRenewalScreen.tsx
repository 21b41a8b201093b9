import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Consent } from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/layout/ListCard';
import { PageIntro } from '../../components/layout/PageIntro';
import { Screen } from '../../components/layout/Screen';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { ConsentForm } from '../../components/onboarding/ConsentForm';
import { SettingsRow } from '../../components/settings/SettingsRow';
import { SignOutButton } from '../../components/settings/SignOutButton';
import { useSaveSettings } from '../../hooks/settings/useSaveSettings';
import type { ConsentStackParams } from '../../types/routes/start.type';

export function ConsentRenewalScreen({
  navigation,
}: NativeStackScreenProps<ConsentStackParams, 'ConsentRenewal'>): ReactNode {
  const { t } = useTranslation();
  const saveSettings = useSaveSettings();
  const [consent, setConsent] = useState<Consent>();

  return (
    <Screen
      hasFooterBar
      footer={
        <Button
          label={t('common.continue')}
          isDisabled={!consent}
          onPress={() => saveSettings({ profile: { consent } })}
        />
      }
    >
      <PageIntro
        title={t('account.consentRenewal.title')}
        message={t('account.consentRenewal.message')}
      />
      <ConsentForm consent={consent} onChange={setConsent} />
      <SectionHeader title={t('account.consentRenewal.decline')} />
      <ListCard>
        <SettingsRow
          icon="tray-arrow-up"
          title={t('account.export.title')}
          onPress={() => navigation.navigate('DataExport')}
        />
        <SettingsRow
          icon="trash-can-outline"
          title={t('account.deletion.title')}
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>
      <SignOutButton />
    </Screen>
  );
}
