import { useNavigation } from '@react-navigation/native';
import { getTimeZoneCity } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { version } from '../../../package.json';
import { useFormat } from '../../context/FormatContext';
import { useProfile } from '../../context/ProfileContext';
import { useAccount } from '../../hooks/useAccount';
import { useToday } from '../../hooks/useClock';
import { useTargets } from '../../hooks/useDaySummaries';
import { useUnsyncedCounts } from '../../hooks/useSyncStatus';
import type { SettingsStackParams } from '../../types/routes/settings.type';
import { ListCard } from '../layout/ListCard';
import { SectionHeader } from '../layout/SectionHeader';
import { DisclaimerRow } from './DisclaimerRow';
import { SettingsRow } from './SettingsRow';
import { ThemeRow } from './ThemeRow';

type Props = { onOpen: (screenName: keyof SettingsStackParams) => void };

export function PlanSection({ onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const { goal, activityLevel } = useProfile();
  const targets = useTargets(useToday());

  return (
    <ListCard>
      <SettingsRow
        icon="account-outline"
        title={t('settings.profile.title')}
        subtitle={`${t(`profile.goals.${goal}.title`)} · ${t(`profile.activityLevels.${activityLevel}.title`)}`}
        onPress={() => onOpen('EditProfile')}
      />
      <SettingsRow
        icon="flag-outline"
        title={t('settings.targets.title')}
        subtitle={t('settings.targets.summary', {
          energy: formatQuantity('energy', targets.kcal),
          water: formatQuantity('volume', targets.waterMl),
        })}
        onPress={() => onOpen('Targets')}
      />
    </ListCard>
  );
}

export function PreferencesSection({ onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const { units, timeZone } = useProfile();

  return (
    <>
      <SectionHeader title={t('settings.sections.preferences')} />
      <ListCard>
        <SettingsRow
          icon="ruler"
          title={t('settings.units.title')}
          value={[units.weight, units.volume, units.energy]
            .map(unit => t(`common.units.${unit}`))
            .join(' · ')}
          onPress={() => onOpen('Units')}
        />
        <SettingsRow
          icon="earth"
          title={t('settings.timeZone.title')}
          value={getTimeZoneCity(timeZone)}
          onPress={() => onOpen('TimeZone')}
        />
        <ThemeRow />
        <SettingsRow
          icon="bell-outline"
          title={t('settings.reminders')}
          onPress={() => onOpen('Reminders')}
        />
        <SettingsRow
          icon="heart-pulse"
          title={t('settings.healthConnect')}
          onPress={() => onOpen('HealthConnect')}
        />
      </ListCard>
    </>
  );
}

export function AccountSection({ onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: account } = useAccount();
  const { localCount, conflictCount } = useUnsyncedCounts();

  return (
    <>
      <SectionHeader title={t('settings.sections.account')} />
      <ListCard>
        <SettingsRow
          icon="crown-outline"
          title={t('settings.subscription.title')}
          value={
            account &&
            t(
              account.premium
                ? 'settings.subscription.premium'
                : 'settings.subscription.free',
            )
          }
          onPress={() => onOpen('Subscription')}
        />
        <SettingsRow
          icon="key-outline"
          title={t('passkeys.label')}
          onPress={() => onOpen('Passkeys')}
        />
        <SettingsRow
          icon="cloud-sync-outline"
          title={t('sync.title')}
          value={t('settings.unsyncedCount', {
            count: localCount + conflictCount,
          })}
          onPress={() => navigation.navigate('SyncStatus')}
        />
      </ListCard>
    </>
  );
}

export function PrivacySection({ onOpen }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <SectionHeader title={t('settings.sections.privacy')} />
      <ListCard>
        <SettingsRow
          icon="shield-lock-outline"
          title={t('privacyNotice.title')}
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
        <SettingsRow
          icon="tray-arrow-up"
          title={t('account.export.title')}
          onPress={() => onOpen('DataExport')}
        />
        <SettingsRow
          icon="trash-can-outline"
          title={t('account.deletion.title')}
          isDestructive
          onPress={() => onOpen('DeleteAccount')}
        />
      </ListCard>
    </>
  );
}

export function AboutSection({ onOpen }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader title={t('settings.sections.about')} />
      <ListCard>
        <DisclaimerRow />
        <SettingsRow
          icon="book-open-outline"
          title={t('settings.licenses.label')}
          onPress={() => onOpen('Licenses')}
        />
        <SettingsRow
          icon="leaf"
          title={t('settings.version')}
          value={version}
        />
      </ListCard>
    </>
  );
}
