import { KCAL_PER_GRAM, MACROS, type Targets } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type TargetsDraft,
  useTargetsDraft,
} from '../../hooks/settings/useTargetsDraft';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Disclaimer } from '../Disclaimer';
import { NUMBER_INPUT_PROPS } from '../forms/FormTextField';
import { TextField } from '../forms/TextField';
import { Column, Row } from '../layout/Stack';
import { Sheet } from '../overlays/Sheet';
import { MacroEnergyNotice } from './MacroEnergyNotice';

type Props = {
  targets: Targets;
  onSave: (targets: Targets) => void;
  onClose: () => void;
};

function MacroFields({
  draft: { targets, fieldProps },
}: {
  draft: TargetsDraft;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap={10} align="flex-start">
      {MACROS.map(macro => (
        <Column key={macro} flex={1} gap={4}>
          <TextField
            {...NUMBER_INPUT_PROPS}
            {...fieldProps[`${macro}G`]}
            label={t(`common.nutrients.${macro}`)}
          />
          {targets && (
            <AppText variant="caption" weight="semibold" color={macro}>
              {t('profile.targets.energyShare', {
                percent: Math.round(
                  (100 * targets[`${macro}G`] * KCAL_PER_GRAM[macro]) /
                    targets.kcal,
                ),
              })}
            </AppText>
          )}
        </Column>
      ))}
    </Row>
  );
}

/** Sets targets by hand. */
export function TargetsSheet({ targets, onSave, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const draft = useTargetsDraft(targets);

  return (
    <Sheet
      title={t('profile.targets.adjust')}
      isDirty={draft.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          onPress={() =>
            draft.targets ? onSave(draft.targets) : draft.showErrors()
          }
        />
      }
    >
      <TextField
        {...NUMBER_INPUT_PROPS}
        {...draft.fieldProps.kcal}
        label={t('common.nutrients.energy')}
      />
      <MacroFields draft={draft} />
      {draft.targets && <MacroEnergyNotice targets={draft.targets} />}
      <TextField
        {...NUMBER_INPUT_PROPS}
        {...draft.fieldProps.waterMl}
        label={t('water.title')}
      />
      <Disclaimer />
    </Sheet>
  );
}
