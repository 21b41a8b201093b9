import type { Targets } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveSettings } from '../../hooks/settings/useSaveSettings';
import { Toggle } from '../forms/Toggle';
import { ListCard } from '../layout/ListCard';
import { SettingsRow } from './SettingsRow';

export function ActivityAdjustmentCard({
  targets,
}: {
  targets: Targets;
}): ReactNode {
  const { t } = useTranslation();
  const saveSettings = useSaveSettings();

  return (
    <ListCard>
      <SettingsRow
        icon="dumbbell"
        title={t('settings.targets.activity.title')}
        subtitle={t('settings.targets.activity.description')}
        trailing={
          <Toggle
            label={t('settings.targets.activity.title')}
            isOn={targets.adjustForActivity}
            onChange={adjustForActivity =>
              saveSettings({ targets: { ...targets, adjustForActivity } })
            }
          />
        }
      />
    </ListCard>
  );
}
