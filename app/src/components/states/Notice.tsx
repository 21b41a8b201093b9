import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADII } from '../../constants/layout';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from '../AppText';
import { type ColorTone, TONE_COLORS } from '../Badge';
import { Icon, type IconName } from '../Icon';
import { Column, Row } from '../layout/Stack';
import { Touchable } from '../Touchable';

type Props = {
  message: string;
  title?: string;
  tone?: ColorTone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
};

/** A tinted banner within a screen. */
export function Notice({
  message,
  title,
  tone = 'warning',
  icon = 'alert-circle-outline',
  action,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { background, content } = TONE_COLORS[tone];
  const color = tone === 'neutral' ? 'text' : content;

  return (
    <Row
      aria-live="polite"
      gap={10}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={20} color={color} />
      <Column flex={1} align="flex-start">
        {title !== undefined && (
          <AppText variant="label" color={color}>
            {title}
          </AppText>
        )}
        <AppText variant="small" color={color}>
          {message}
        </AppText>
        {action && (
          <Touchable hitSlop={12} onPress={() => action.onPress()}>
            <AppText
              variant="small"
              weight="bold"
              color={color}
              style={styles.action}
            >
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderRadius: RADII.field,
  },
  action: { paddingVertical: 3, textDecorationLine: 'underline' },
});
