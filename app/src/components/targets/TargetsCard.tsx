import { MACROS, type Targets } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../context/FormatContext';
import { AppText } from '../AppText';
import { Card, DarkCard } from '../Card';
import { Row } from '../layout/Stack';
import { ProgressRing } from '../progress/ProgressRing';

export function TargetsCard({ targets }: { targets: Targets }): ReactNode {
  const { t } = useTranslation();
  const { formatValue, formatQuantity, getDisplay } = useFormat();

  return (
    <DarkCard style={styles.card}>
      <ProgressRing progress={1} size={156} strokeWidth={12}>
        <AppText variant="display" maxFontSizeMultiplier={1}>
          {formatValue('energy', targets.kcal)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('profile.targets.perDay', {
            amount: getDisplay('energy').unitLabel,
          })}
        </AppText>
      </ProgressRing>
      <Row gap={10} style={styles.macros}>
        {MACROS.map(macro => (
          <Card key={macro} style={styles.macro}>
            <AppText variant="section" color={macro}>
              {formatQuantity('g', targets[`${macro}G`])}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {t(`common.nutrients.${macro}`)}
            </AppText>
          </Card>
        ))}
      </Row>
    </DarkCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 14, paddingVertical: 20 },
  macros: { alignSelf: 'stretch' },
  macro: { flex: 1, alignItems: 'center', padding: 9 },
});
