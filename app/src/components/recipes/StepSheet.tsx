import { MAX_STEP_LENGTH } from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { TextField } from '../forms/TextField';
import { IconButton } from '../IconButton';
import { Column, Row } from '../layout/Stack';
import { Sheet } from '../overlays/Sheet';

type Props = {
  index: number;
  /** Includes this step. */
  stepCount: number;
  /** Omitted for a new step. */
  initialText?: string;
  onSubmit: (text: string, index: number) => void;
  onRemove: () => void;
  onClose: () => void;
};

export function StepSheet({
  index: initialIndex,
  stepCount,
  initialText,
  onSubmit,
  onRemove,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText ?? '');
  const [index, setIndex] = useState(initialIndex);
  const title = t('recipes.steps.step', { number: index + 1 });
  return (
    <Sheet
      title={title}
      isDirty={text !== (initialText ?? '') || index !== initialIndex}
      onClose={onClose}
      header={
        <Row>
          <Column flex={1}>
            <AppText role="heading" aria-live="polite" variant="heading">
              {title}
            </AppText>
          </Column>
          <IconButton
            icon="arrow-up"
            label={t('recipes.steps.moveUp')}
            isDisabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
          <IconButton
            icon="arrow-down"
            label={t('recipes.steps.moveDown')}
            isDisabled={index === stepCount - 1}
            onPress={() => setIndex(index + 1)}
          />
          {initialText !== undefined && (
            <IconButton
              icon="trash-can-outline"
              variant="dangerText"
              label={t('recipes.steps.remove')}
              onPress={onRemove}
            />
          )}
        </Row>
      }
      footer={
        <Button
          label={t('common.done')}
          isDisabled={text.trim() === ''}
          onPress={() => onSubmit(text.trim(), index)}
        />
      }
    >
      <TextField
        label={t('recipes.steps.text')}
        value={text}
        onChangeText={setText}
        autoFocus
        multiline
        maxLength={MAX_STEP_LENGTH}
        style={styles.text}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: 110, textAlignVertical: 'top' },
});
