import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/layout';
import { useTheme } from '../../context/ThemeContext';
import { CARD_PADDING } from '../Card';
import { ListCard } from '../layout/ListCard';
import { Column, Row } from '../layout/Stack';

type Props = { height: number; width?: DimensionValue; radius?: number };

export function Skeleton({
  height,
  width,
  radius = RADII.tile,
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={{
        height,
        width,
        borderRadius: radius,
        backgroundColor: colors.progressTrack,
      }}
    />
  );
}

export function SkeletonList({ rowCount }: { rowCount: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <ListCard>
        {range(rowCount).map(index => (
          <Row key={index} gap={10} style={styles.row}>
            <Skeleton width={44} height={44} />
            <Column flex={1} gap={8}>
              <Skeleton width={index % 2 === 0 ? '60%' : '45%'} height={12} />
              <Skeleton width="30%" height={9} />
            </Column>
          </Row>
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: CARD_PADDING, paddingVertical: 9 },
});
