import { SHARE_FLAG_NAMES, type ShareFlags } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Toggle } from '../forms/Toggle';
import { ListCard } from '../layout/ListCard';
import { ListRow } from '../layout/ListRow';
import { SectionHeader } from '../layout/SectionHeader';
import { Tile } from '../Picture';
import { PrivacyNote } from './PrivacyNote';

type Props = {
  shareFlags: ShareFlags;
  onChange: (changedFlags: Partial<ShareFlags>) => void;
};

const FLAG_PICTURES = {
  workouts: 'biceps',
  streak: 'fire',
  weight: 'chartDown',
} as const;

export function ShareFlagsSection({ shareFlags, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('groups.sharing.title')} />
      <ListCard>
        {SHARE_FLAG_NAMES.map(flagName => (
          <ListRow
            key={flagName}
            leading={<Tile picture={FLAG_PICTURES[flagName]} />}
            title={t(`groups.shareFlags.${flagName}.title`)}
            subtitle={t(`groups.shareFlags.${flagName}.description`)}
            trailing={
              <Toggle
                label={t('groups.sharing.toggle', {
                  name: t(`groups.shareFlags.${flagName}.name`),
                })}
                isOn={shareFlags[flagName]}
                onChange={isOn => onChange({ [flagName]: isOn })}
              />
            }
          />
        ))}
      </ListCard>
      <PrivacyNote text={t('groups.sharing.note')} />
    </>
  );
}
