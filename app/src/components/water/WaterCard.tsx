import { type LocalDate, WATER_GLASS_ML } from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../context/FormatContext';
import { useTheme } from '../../context/ThemeContext';
import { useToday } from '../../hooks/useClock';
import { useWaterLogs } from '../../hooks/water/useWaterLogs';
import { Card, CARD_PADDING } from '../Card';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';
import { WaterProgress } from './WaterProgress';
import { WaterSheet } from './WaterSheet';

export function WaterCard(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatQuantity } = useFormat();
  const today = useToday();
  const { totalMl, addWater } = useWaterLogs(today);
  const [sheetDate, setSheetDate] = useState<LocalDate | null>(null);

  return (
    <Card
      style={[
        styles.card,
        {
          backgroundColor: colors.waterContainer,
          borderColor: colors.waterContainer,
        },
      ]}
    >
      <Touchable onPress={() => setSheetDate(today)} style={styles.progress}>
        <WaterProgress date={today} totalMl={totalMl} />
      </Touchable>
      <IconButton
        icon="plus"
        variant="water"
        size={46}
        label={t('water.add', {
          amount: formatQuantity('volume', WATER_GLASS_ML),
        })}
        onPress={() => addWater(WATER_GLASS_ML)}
      />
      {sheetDate !== null && (
        <WaterSheet date={sheetDate} onClose={() => setSheetDate(null)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingVertical: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  progress: { flex: 1, paddingVertical: CARD_PADDING + 2 },
});
