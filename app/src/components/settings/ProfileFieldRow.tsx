import { isEqual } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import type { IconName } from '../Icon';
import { Sheet } from '../overlays/Sheet';
import { SettingsRow } from './SettingsRow';

type RowProps = { icon: IconName; title: string; valueText: string };

type ChoiceRowProps<Value> = RowProps & {
  onChange: (value: Value) => void;
  renderOptions: (onSelect: (value: Value) => void) => ReactNode;
};

type InputRowProps<Value> = RowProps & {
  value: Value;
  onChange: (value: Value) => void;
  /** The input reports `undefined` while its text is invalid. */
  renderInput: (onInput: (value: Value | undefined) => void) => ReactNode;
};

/** Opens a sheet of options, which closes on a selection. */
export function ChoiceRow<Value>({
  icon,
  title,
  valueText,
  onChange,
  renderOptions,
}: ChoiceRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SettingsRow
        icon={icon}
        title={title}
        value={valueText}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          {renderOptions(value => {
            setIsOpen(false);
            onChange(value);
          })}
        </Sheet>
      )}
    </>
  );
}

/** Opens a sheet with an input and a Done button. */
export function InputRow<Value>({
  icon,
  title,
  valueText,
  value,
  onChange,
  renderInput,
}: InputRowProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [inputValue, setInputValue] = useState<Value>();

  function openSheet(): void {
    setInputValue(value);
    setIsOpen(true);
  }

  function applyInput(): void {
    if (inputValue !== undefined) {
      setIsOpen(false);
      onChange(inputValue);
    }
  }

  return (
    <>
      <SettingsRow
        icon={icon}
        title={title}
        value={valueText}
        onPress={openSheet}
      />
      {isOpen && (
        <Sheet
          title={title}
          isDirty={!isEqual(inputValue, value)}
          onClose={() => setIsOpen(false)}
          footer={
            <Button
              label={t('common.done')}
              isDisabled={inputValue === undefined}
              onPress={applyInput}
            />
          }
        >
          {renderInput(setInputValue)}
        </Sheet>
      )}
    </>
  );
}
