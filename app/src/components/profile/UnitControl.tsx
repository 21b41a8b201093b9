import { type Unit, type Units, unitsSchema } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { SegmentedControl } from '../forms/SegmentedControl';

type Props = {
  quantity: keyof Units;
  units: Units;
  onChange: (units: Units) => void;
  style?: StyleProp<ViewStyle>;
};

export function UnitControl({
  quantity,
  units,
  onChange,
  style,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <SegmentedControl<Unit>
      label={t(`profile.quantities.${quantity}`)}
      values={unitsSchema.shape[quantity].options}
      selectedValue={units[quantity]}
      getLabel={unit =>
        unit === 'in'
          ? t('profile.feetAndInchesUnit')
          : t(`common.units.${unit}`)
      }
      onSelect={unit => onChange({ ...units, [quantity]: unit })}
      style={style}
    />
  );
}
