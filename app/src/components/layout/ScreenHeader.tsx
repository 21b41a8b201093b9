import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PAGE_PADDING } from '../../constants/layout';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Row } from './Stack';

const LEADING_ICONS = {
  back: 'arrow-left',
  close: 'close',
  minimize: 'chevron-down',
} as const;

type Props = {
  title?: string;
  /** The button that leaves the screen. `none` is for a tab's first screen, which gets a larger title. */
  leading?: keyof typeof LEADING_ICONS | 'none';
  /** Replaces going back. */
  onLeadingPress?: () => void;
  /** Controls at the end of the header. */
  children?: ReactNode;
};

export function ScreenHeader({
  title,
  leading = 'back',
  onLeadingPress,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Row gap={10} style={styles.header}>
      {leading !== 'none' && (
        <IconButton
          icon={LEADING_ICONS[leading]}
          label={t(`common.${leading}`)}
          onPress={onLeadingPress ?? navigation.goBack}
        />
      )}
      {title !== undefined && (
        <AppText
          role="heading"
          variant={leading === 'none' ? 'title' : 'heading'}
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 62,
    paddingHorizontal: PAGE_PADDING,
    paddingVertical: 8,
  },
  title: { flex: 1 },
});
