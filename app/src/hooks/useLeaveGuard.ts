import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../context/ConfirmationContext';

function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  return () =>
    requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
}

/** For a form outside the navigator. Returns a function that calls `onClose`, and asks first when `isDirty`. */
export function useCloseGuard(
  isDirty: boolean,
  onClose: () => void,
): () => Promise<void> {
  const confirmDiscard = useDiscardConfirmation();
  return async () => {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  };
}

/**
 * Asks before an edited form's screen closes. Returns `leaveScreen`, to call after
 * saving: it navigates (back, by default) without asking, and ignores a double tap.
 */
export function useLeaveGuard(
  isDirty: boolean,
): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isSavedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isSavedRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return (navigate = navigation.goBack) => {
    if (!isSavedRef.current) {
      isSavedRef.current = true;
      navigate();
    }
  };
}
