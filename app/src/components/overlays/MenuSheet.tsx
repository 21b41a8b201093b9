import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PictureName } from '../../assets/pictures.data';
import { Icon, type IconName } from '../Icon';
import { ListCard } from '../layout/ListCard';
import { ListRow } from '../layout/ListRow';
import { Tile } from '../Picture';
import { Sheet } from './Sheet';

export type MenuItem = {
  label: string;
  description?: string;
  icon?: IconName;
  picture?: PictureName;
  isSelected?: boolean;
  isDestructive?: boolean;
  onPress: () => void;
};

type Props = { title: string; items: MenuItem[]; onClose: () => void };

/** A list of actions or choices. Pressing one closes the sheet and then runs it. */
export function MenuSheet({ title, items, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <ListCard>
        {items.map(
          ({
            label,
            description,
            icon,
            picture,
            isSelected,
            isDestructive,
            onPress,
          }) => (
            <ListRow
              key={label}
              title={label}
              titleColor={isDestructive ? 'danger' : 'text'}
              subtitle={description}
              leading={
                (icon ?? picture) && (
                  <Tile
                    icon={icon}
                    picture={picture}
                    size={40}
                    color={isDestructive ? 'danger' : 'primary'}
                    backgroundColor={
                      isDestructive ? 'progressTrack' : 'primaryContainer'
                    }
                  />
                )
              }
              value={
                isSelected && (
                  <View role="img" aria-label={t('common.selected')}>
                    <Icon name="check-circle" color="primary" />
                  </View>
                )
              }
              hasChevron={false}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ),
        )}
      </ListCard>
    </Sheet>
  );
}
