import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../context/AppContext';
import { useToast } from '../../context/ToastContext';

/** Returns a function that opens a URL and shows a message when no app handles it. */
export function useOpenUrl(): (url: string) => Promise<void> {
  const { t } = useTranslation();
  const { links } = useDependencies();
  const showToast = useToast();
  return url =>
    links
      .openUrl(url)
      .catch(() => showToast({ message: t('settings.noBrowser') }));
}
