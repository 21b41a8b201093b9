import { useTranslation } from 'react-i18next';
import { useToast } from '../../context/ToastContext';

type RunAction = (action: () => Promise<void> | void) => Promise<void>;

/** Returns a function that runs a control's action and shows a message when it fails. */
export function useHealthAction(): RunAction {
  const { t } = useTranslation();
  const showToast = useToast();

  return async action => {
    try {
      await action();
    } catch (error) {
      console.warn('Health Connect action failed', error);
      showToast({ message: t('healthConnect.actionFailed') });
    }
  };
}
