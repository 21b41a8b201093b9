import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { AppText } from '../AppText';
import { CARD_PADDING } from '../Card';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { Column, Row } from './Stack';

type Props = {
  title: string;
  titleColor?: ColorName;
  maxTitleLineCount?: number;
  /** Follows the title on its line. */
  badge?: ReactNode;
  subtitle?: ReactNode;
  /** Text or an element at the end of the pressable area. */
  value?: ReactNode;
  leading?: ReactNode;
  /** A control of its own, outside the pressable area. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row without `trailing`. */
  hasChevron?: boolean;
};

export function ListRow({
  title,
  titleColor,
  maxTitleLineCount = 2,
  badge,
  subtitle,
  value,
  leading,
  trailing,
  onPress,
  hasChevron = Boolean(onPress) && !trailing,
}: Props): ReactNode {
  const content = (
    <>
      {leading}
      <Column flex={1} gap={1}>
        <Row gap={5}>
          <AppText
            variant="label"
            color={titleColor}
            numberOfLines={maxTitleLineCount}
            style={styles.title}
          >
            {title}
          </AppText>
          {badge}
        </Row>
        {typeof subtitle === 'string' ? (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        ) : (
          subtitle
        )}
      </Column>
      {typeof value === 'string' ? (
        <AppText
          color="textMuted"
          align="right"
          numberOfLines={2}
          style={styles.value}
        >
          {value}
        </AppText>
      ) : (
        value
      )}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" size={20} color="textMuted" />
        </View>
      )}
    </>
  );

  return (
    <Row style={styles.row}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: CARD_PADDING },
  content: {
    flex: 1,
    minHeight: 48,
    paddingVertical: 9,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  title: { flexShrink: 1 },
  value: { maxWidth: '55%' },
  chevron: { marginHorizontal: -4 },
});
