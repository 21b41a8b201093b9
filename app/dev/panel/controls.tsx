import type { ReactNode } from 'react';

type CheckboxProps = {
  label: string;
  isInitiallyChecked?: boolean;
  onChange: (isChecked: boolean) => void;
};
type SelectProps<Value> = {
  label: string;
  values: readonly Value[];
  onChange: (value: Value) => void;
};

export function PanelCheckbox({
  label,
  isInitiallyChecked,
  onChange,
}: CheckboxProps): ReactNode {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        defaultChecked={isInitiallyChecked}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

/** Starts at the first of `values`. */
export function PanelSelect<Value extends string | number>({
  label,
  values,
  onChange,
}: SelectProps<Value>): ReactNode {
  function handleChange(selectedIndex: number): void {
    const value = values[selectedIndex];
    if (value !== undefined) {
      onChange(value);
    }
  }

  return (
    <label>
      {label}
      <select onChange={event => handleChange(event.target.selectedIndex)}>
        {values.map(value => (
          <option key={value}>{value}</option>
        ))}
      </select>
    </label>
  );
}
