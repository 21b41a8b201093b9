import {
  hasEnabledReminder,
  type ReminderKind,
  type ReminderSchedule,
} from '@sorrel/domain';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/layout/ListCard';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { ReminderRow } from '../../components/reminders/ReminderRow';
import { Notice } from '../../components/states/Notice';
import { useDependencies } from '../../context/AppContext';
import { useUser } from '../../context/SessionContext';
import { useToast } from '../../context/ToastContext';
import { useNotificationPermission } from '../../hooks/reminders/useNotificationPermission';
import { useSetting } from '../../hooks/useSetting';
import { REMINDER_SETTINGS } from '../../notifications/reminderNotifications';

const SECTIONS = [
  { name: 'meals', kinds: ['breakfast', 'lunch', 'dinner'] },
  { name: 'habits', kinds: ['water', 'weighIn', 'workout'] },
] as const;

function DeniedNotice({ onAllow }: { onAllow: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      icon="bell-off-outline"
      title={t('reminders.denied.title')}
      message={t('reminders.denied.message')}
      action={{ label: t('reminders.denied.action'), onPress: onAllow }}
    />
  );
}

export function RemindersScreen(): ReactNode {
  const { t } = useTranslation();
  const { links } = useDependencies();
  const showToast = useToast();
  const [settings, setSettings] = useSetting(
    useUser().storage.settings,
    REMINDER_SETTINGS,
  );
  const { isDenied, requestPermission } = useNotificationPermission();

  function saveSchedule(
    kind: ReminderKind,
    schedule: ReminderSchedule,
  ): boolean {
    try {
      setSettings({ ...settings, [kind]: schedule });
    } catch (error) {
      console.warn('saveSchedule failed', error);
      showToast({ message: t('common.errors.saveFailed') });
      return false;
    }
    if (schedule.isEnabled) {
      void requestPermission();
    }
    return true;
  }

  async function allowNotifications(): Promise<void> {
    if (!(await requestPermission())) {
      await links.openAppSettings();
    }
  }

  return (
    <Screen header={<ScreenHeader title={t('reminders.title')} />}>
      {isDenied && hasEnabledReminder(settings) && (
        <DeniedNotice onAllow={allowNotifications} />
      )}
      <AppText color="textMuted">{t('reminders.introduction')}</AppText>
      {SECTIONS.map(({ name, kinds }) => (
        <Fragment key={name}>
          <SectionHeader title={t(`reminders.sections.${name}`)} />
          <ListCard>
            {kinds.map(kind => (
              <ReminderRow
                key={kind}
                kind={kind}
                schedule={settings[kind]}
                onChange={schedule => saveSchedule(kind, schedule)}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
      <AppText variant="caption" color="textMuted">
        {t('reminders.footnote')}
      </AppText>
    </Screen>
  );
}
