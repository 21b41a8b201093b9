import {
  EQUIPMENT_TYPES,
  EXERCISE_CATEGORIES,
  type ExerciseFilters,
  MUSCLE_GROUPS,
} from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../forms/Chip';
import { Row } from '../layout/Stack';
import { MenuSheet } from '../overlays/MenuSheet';

type Props = {
  filters: ExerciseFilters;
  onChange: (filters: ExerciseFilters) => void;
};
type FilterChipProps<Value> = {
  label: string;
  values: readonly Value[];
  selectedValue?: Value;
  getLabel: (value: Value) => string;
  onSelect: (value?: Value) => void;
};

function FilterChip<Value extends string>({
  label,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: FilterChipProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const items = [undefined, ...values].map(value => ({
    label: value ? getLabel(value) : t('exercises.filters.all'),
    isSelected: value === selectedValue,
    onPress: () => onSelect(value),
  }));
  return (
    <>
      <Chip
        role="button"
        label={selectedValue ? getLabel(selectedValue) : label}
        trailingIcon="chevron-down"
        isSelected={selectedValue !== undefined}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuSheet
          title={label}
          items={items}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

export function ExerciseFilterChips({ filters, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap={6} isWrapping>
      <FilterChip
        label={t('exercises.filters.muscleGroup')}
        values={MUSCLE_GROUPS}
        selectedValue={filters.muscleGroup}
        getLabel={group => t(`exercises.muscleGroups.${group}`)}
        onSelect={muscleGroup => onChange({ ...filters, muscleGroup })}
      />
      <FilterChip
        label={t('exercises.filters.equipment')}
        values={['none', ...EQUIPMENT_TYPES] as const}
        selectedValue={filters.equipment}
        getLabel={item => t(`exercises.equipment.${item}`)}
        onSelect={equipment => onChange({ ...filters, equipment })}
      />
      <FilterChip
        label={t('exercises.filters.category')}
        values={EXERCISE_CATEGORIES}
        selectedValue={filters.category}
        getLabel={category => t(`exercises.categories.${category}`)}
        onSelect={category => onChange({ ...filters, category })}
      />
    </Row>
  );
}
