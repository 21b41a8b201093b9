import { zodResolver } from '@hookform/resolvers/zod';
import {
  calculateMacroTargets,
  MACROS,
  TARGET_KCAL_RANGE,
  TARGET_MACRO_G_RANGE,
  TARGET_WATER_ML_RANGE,
  type Targets,
} from '@sorrel/domain';
import { mapValues } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useNumberFields } from '../../hooks/useNumberFields';
import { Button } from '../Button';
import { Disclaimer } from '../Disclaimer';
import { FormNumberField } from '../forms/FormTextField';
import { Column, Row } from '../layout/Stack';
import { Sheet } from '../overlays/Sheet';

type Props = {
  targets: Targets;
  weightKg: number;
  onSave: (targets: Targets) => void;
  onClose: () => void;
};

const MACRO_FIELD = {
  quantity: 'g',
  range: TARGET_MACRO_G_RANGE,
  isInteger: true,
} as const;

/** Sets targets by hand. */
export function TargetsSheet({
  targets,
  weightKg,
  onSave,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const fields = useNumberFields({
    kcal: {
      quantity: 'energy',
      range: TARGET_KCAL_RANGE,
      isInteger: true,
      initialValue: targets.kcal,
    },
    proteinG: { ...MACRO_FIELD, initialValue: targets.proteinG },
    carbsG: { ...MACRO_FIELD, initialValue: targets.carbsG },
    fatG: { ...MACRO_FIELD, initialValue: targets.fatG },
    waterMl: {
      quantity: 'volume',
      range: TARGET_WATER_ML_RANGE,
      isInteger: true,
      initialValue: targets.waterMl,
    },
  });
  const defaultValues = mapValues(fields, field => field.initialText);
  const form = useForm({
    defaultValues,
    resolver: zodResolver(z.object(mapValues(fields, field => field.schema))),
  });

  async function fitMacrosToEnergy(): Promise<void> {
    if (await form.trigger('kcal')) {
      const macroTargets = calculateMacroTargets(
        fields.kcal.schema.parse(form.getValues('kcal')),
        weightKg,
      );
      MACROS.forEach(macro =>
        form.setValue(`${macro}G`, String(macroTargets[`${macro}G`]), {
          shouldDirty: true,
          shouldValidate: true,
        }),
      );
    }
  }

  return (
    <Sheet
      title={t('profile.targets.adjust')}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          onPress={form.handleSubmit(values =>
            onSave({ ...targets, ...values }),
          )}
        />
      }
    >
      <FormNumberField
        control={form.control}
        name="kcal"
        label={t('common.nutrients.energy')}
        unitLabel={fields.kcal.unitLabel}
      />
      <Row gap={10} align="flex-start">
        {MACROS.map(macro => (
          <Column key={macro} flex={1}>
            <FormNumberField
              control={form.control}
              name={`${macro}G`}
              label={t(`common.nutrients.${macro}`)}
              unitLabel={t('common.units.g')}
            />
          </Column>
        ))}
      </Row>
      <Button
        label={t('profile.targets.fitMacros')}
        icon="auto-fix"
        variant="tonal"
        isCompact
        onPress={fitMacrosToEnergy}
      />
      <FormNumberField
        control={form.control}
        name="waterMl"
        label={t('water.title')}
        unitLabel={fields.waterMl.unitLabel}
      />
      <Disclaimer />
    </Sheet>
  );
}
