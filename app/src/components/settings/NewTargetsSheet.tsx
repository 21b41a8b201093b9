import { MACROS, type Targets } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { useFormat } from '../../context/FormatContext';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { DarkCard } from '../Card';
import { Disclaimer } from '../Disclaimer';
import { Icon } from '../Icon';
import { Column, Row } from '../layout/Stack';
import { Sheet } from '../overlays/Sheet';

type Props = {
  currentTargets: Targets;
  newTargets: Targets;
  onAccept: (targets: Targets) => void;
  onDecline: () => void;
  onClose: () => void;
};

type ChangeRowProps = {
  label: string;
  color: ColorName;
  quantity: 'energy' | 'g';
  currentValue: number;
  newValue: number;
};

function ChangeRow({
  label,
  color,
  quantity,
  currentValue,
  newValue,
}: ChangeRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatValue, formatQuantity } = useFormat();
  const currentText = formatValue(quantity, currentValue);
  const newText = formatQuantity(quantity, newValue);

  return (
    <Row
      accessible
      isWrapping
      justify="flex-end"
      aria-label={t('settings.newTargets.change', {
        label,
        currentText,
        newText,
      })}
    >
      <AppText style={styles.label}>{label}</AppText>
      {currentValue !== newValue && (
        <>
          <AppText color="textMuted">{currentText}</AppText>
          <Icon name="arrow-right" size={16} color="textMuted" />
        </>
      )}
      <AppText
        variant={quantity === 'energy' ? 'heading' : 'section'}
        color={color}
        maxFontSizeMultiplier={1.1}
      >
        {newText}
      </AppText>
    </Row>
  );
}

/** Shows recalculated targets beside the current ones, for the user to accept or decline. */
export function NewTargetsSheet({
  currentTargets,
  newTargets,
  onAccept,
  onDecline,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <Sheet
      title={t('settings.newTargets.title')}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('settings.newTargets.accept')}
            onPress={() => onAccept(newTargets)}
          />
          <Button
            label={t('settings.newTargets.decline')}
            variant="text"
            isCompact
            onPress={onDecline}
          />
        </>
      }
    >
      <AppText color="textMuted">{t('settings.newTargets.message')}</AppText>
      <DarkCard>
        <Column gap={12}>
          <ChangeRow
            label={t('common.nutrients.energy')}
            color="text"
            quantity="energy"
            currentValue={currentTargets.kcal}
            newValue={newTargets.kcal}
          />
          {MACROS.map(macro => (
            <ChangeRow
              key={macro}
              label={t(`common.nutrients.${macro}`)}
              color={macro}
              quantity="g"
              currentValue={currentTargets[`${macro}G`]}
              newValue={newTargets[`${macro}G`]}
            />
          ))}
        </Column>
      </DarkCard>
      <Disclaimer />
    </Sheet>
  );
}

const styles = StyleSheet.create({ label: { flexGrow: 1 } });
