import {
  COACH_GOALS,
  type CoachRequest,
  EQUIPMENT_TYPES,
  TRAINING_LEVELS,
} from '@sorrel/domain';
import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StepperField } from '../../hooks/useStepperField';
import { AppText } from '../AppText';
import { ChipGroup } from '../forms/ChipGroup';
import { SegmentedControl } from '../forms/SegmentedControl';
import { Stepper } from '../forms/Stepper';
import { Column } from '../layout/Stack';

type Props = {
  request: CoachRequest;
  minutesField: StepperField;
  onChange: (request: CoachRequest) => void;
};

export function CoachForm({
  request,
  minutesField,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ChipGroup
        label={t('coach.goal')}
        role="radio"
        values={COACH_GOALS}
        selectedValues={[request.goal]}
        getLabel={goal => t(`coach.goals.${goal}`)}
        onPress={goal => onChange({ ...request, goal })}
      />
      <ChipGroup
        label={t('coach.equipment')}
        role="checkbox"
        values={EQUIPMENT_TYPES}
        selectedValues={request.equipment}
        getLabel={item => t(`exercises.equipment.${item}`)}
        onPress={item =>
          onChange({ ...request, equipment: xor(request.equipment, [item]) })
        }
      />
      <Column gap={8}>
        <AppText role="heading" variant="label">
          {t('coach.time')}
        </AppText>
        <Stepper
          label={t('coach.time')}
          unitLabel={t('coach.minutes')}
          {...minutesField.stepperProps}
        />
      </Column>
      <Column gap={8}>
        <AppText role="heading" variant="label">
          {t('coach.level')}
        </AppText>
        <SegmentedControl
          label={t('coach.level')}
          values={TRAINING_LEVELS}
          selectedValue={request.level}
          getLabel={level => t(`exercises.levels.${level}`)}
          onSelect={level => onChange({ ...request, level })}
        />
      </Column>
    </>
  );
}
