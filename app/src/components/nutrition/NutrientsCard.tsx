import { MACROS, type Nutrients } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../context/FormatContext';
import { AppText } from '../AppText';
import { DarkCard } from '../Card';
import { Column, Row } from '../layout/Stack';

type Props = {
  /** `null` shows dashes, for as long as the amount is invalid. */
  nutrients: Nutrients | null;
  /** Replaces the unit below the energy. */
  energyCaption?: string;
};

const NO_VALUE = '–';

export function NutrientsCard({ nutrients, energyCaption }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatValue, formatQuantity, getDisplay } = useFormat();
  const formatGrams = (grams: number): string =>
    formatQuantity('g', grams, { decimalCount: grams < 100 ? 1 : 0 });
  return (
    <DarkCard style={styles.card}>
      <Row isWrapping>
        <Column accessible style={styles.energy}>
          <AppText variant="title">
            {nutrients ? formatValue('energy', nutrients.kcal) : NO_VALUE}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {energyCaption ?? getDisplay('energy').unitLabel}
          </AppText>
        </Column>
        <Row justify="space-between" style={styles.macros}>
          {MACROS.map(macro => (
            <Column key={macro} accessible align="center">
              <AppText variant="section" color={macro}>
                {nutrients ? formatGrams(nutrients[macro]) : NO_VALUE}
              </AppText>
              <AppText variant="caption" color="textMuted">
                {t(`common.nutrients.${macro}`)}
              </AppText>
            </Column>
          ))}
        </Row>
      </Row>
    </DarkCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 12 },
  energy: { flexGrow: 1 },
  macros: { flexGrow: 2 },
});
