import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDiscardConfirmation } from '../../hooks/useLeaveGuard';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { Overlay } from './Overlay';

type Props = {
  title: string;
  headerAction?: ReactNode;
  footer?: ReactNode;
  isScrollable?: boolean;
  /** Asks before the user closes the screen. */
  isDirty?: boolean;
  onClose: () => void;
  children: ReactNode;
};

/** A full screen outside the navigator, for a step that returns its result through a callback. */
export function ModalScreen({
  title,
  headerAction,
  isDirty,
  onClose,
  ...screenProps
}: Props): ReactNode {
  const { t } = useTranslation();
  const confirmDiscard = useDiscardConfirmation();

  async function dismissScreen(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Overlay label={title} onDismiss={dismissScreen}>
      <Screen
        {...screenProps}
        header={
          <ScreenHeader leading="none">
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={dismissScreen}
            />
            <AppText
              role="heading"
              variant="heading"
              numberOfLines={1}
              style={styles.title}
            >
              {title}
            </AppText>
            {headerAction}
          </ScreenHeader>
        }
      />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
