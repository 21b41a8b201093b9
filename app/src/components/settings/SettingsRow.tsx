import type { ComponentProps, ReactNode } from 'react';
import type { IconName } from '../Icon';
import { ListRow } from '../layout/ListRow';
import { Tile } from '../Picture';

type Props = Omit<ComponentProps<typeof ListRow>, 'leading' | 'titleColor'> & {
  icon: IconName;
  isDestructive?: boolean;
};

export function SettingsRow({
  icon,
  isDestructive,
  ...rowProps
}: Props): ReactNode {
  return (
    <ListRow
      {...rowProps}
      titleColor={isDestructive ? 'danger' : 'text'}
      leading={
        <Tile
          icon={icon}
          size={40}
          color={isDestructive ? 'danger' : 'primary'}
          backgroundColor={isDestructive ? 'progressTrack' : 'primaryContainer'}
        />
      }
    />
  );
}
