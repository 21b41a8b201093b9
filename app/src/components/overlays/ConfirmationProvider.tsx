import {
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADII } from '../../constants/layout';
import {
  type Confirmation,
  ConfirmationContext,
  type RequestConfirmation,
} from '../../context/ConfirmationContext';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Column } from '../layout/Stack';
import { Overlay } from './Overlay';

type DialogProps = Confirmation & { onAnswer: (isConfirmed: boolean) => void };

function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: DialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Overlay label={title} onDismiss={() => onAnswer(false)}>
      <Card style={styles.dialog}>
        <Column gap={8}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="textMuted">{message}</AppText>
        </Column>
        <Column gap={4}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="text"
            onPress={() => onAnswer(false)}
          />
        </Column>
      </Card>
    </Overlay>
  );
}

export function ConfirmationProvider({
  children,
}: PropsWithChildren): ReactNode {
  const [dialogProps, setDialogProps] = useState<DialogProps | null>(null);

  const requestConfirmation = useCallback<RequestConfirmation>(
    async confirmation => {
      const isConfirmed = await new Promise<boolean>(onAnswer =>
        setDialogProps({ ...confirmation, onAnswer }),
      );
      setDialogProps(null);
      return isConfirmed;
    },
    [],
  );

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {dialogProps && <ConfirmationDialog {...dialogProps} />}
    </ConfirmationContext>
  );
}

const styles = StyleSheet.create({
  dialog: {
    margin: 24,
    padding: 22,
    paddingBottom: 12,
    gap: 20,
    borderRadius: RADII.sheet,
  },
});
