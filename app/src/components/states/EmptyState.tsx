import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { PictureName } from '../../assets/pictures.data';
import { RADII } from '../../constants/layout';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from '../AppText';
import { Column } from '../layout/Stack';
import { Picture } from '../Picture';

type Props = {
  picture: PictureName;
  title: string;
  message: string;
  /** For a state that fills only part of a screen. */
  isCompact?: boolean;
  /** The buttons that say what to do next. */
  children?: ReactNode;
};

const SMALL_WINDOW_HEIGHT = 720;

export function EmptyState({
  picture,
  title,
  message,
  isCompact,
  children,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const circleSize = isCompact || height < SMALL_WINDOW_HEIGHT ? 96 : 164;

  return (
    <Column align="center" justify="center" gap={8} style={styles.container}>
      <View
        style={[
          styles.circle,
          {
            width: circleSize,
            height: circleSize,
            backgroundColor: colors.primaryContainer,
          },
        ]}
      >
        <Picture name={picture} size={circleSize * 0.62} />
      </View>
      <AppText
        role="heading"
        variant={isCompact ? 'section' : 'heading'}
        align="center"
      >
        {title}
      </AppText>
      <AppText color="textMuted" align="center" style={styles.message}>
        {message}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: 12 },
  circle: {
    marginBottom: 10,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  message: { maxWidth: 300 },
  actions: { minWidth: 220, maxWidth: '100%', marginTop: 10, gap: 6 },
});
