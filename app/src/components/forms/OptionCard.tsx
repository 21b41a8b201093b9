import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { PictureName } from '../../assets/pictures.data';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Column } from '../layout/Stack';
import { Picture } from '../Picture';
import { Touchable } from '../Touchable';

type Props = {
  title: string;
  description?: string;
  picture?: PictureName;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
};

const STATE_ICONS = {
  radio: { selected: 'check-circle', unselected: 'circle-outline' },
  checkbox: {
    selected: 'checkbox-marked',
    unselected: 'checkbox-blank-outline',
  },
} as const;

export function OptionCard({
  title,
  description,
  picture,
  role = 'radio',
  isSelected,
  onPress,
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable role={role} aria-checked={isSelected} onPress={() => onPress()}>
      <Card
        style={[
          styles.card,
          isSelected && {
            backgroundColor: colors.primaryContainer,
            borderColor: colors.primary,
          },
        ]}
      >
        {picture && <Picture name={picture} size={42} />}
        <Column flex={1}>
          <AppText variant="button">{title}</AppText>
          {description !== undefined && (
            <AppText variant="small" color="textMuted">
              {description}
            </AppText>
          )}
        </Column>
        <Icon
          name={STATE_ICONS[role][isSelected ? 'selected' : 'unselected']}
          size={24}
          color={isSelected ? 'primary' : 'mutedGraphic'}
        />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 78,
    paddingHorizontal: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
  },
});
