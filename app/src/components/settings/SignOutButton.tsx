import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppRuntime } from '../../context/AppContext';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useUnsyncedCounts } from '../../hooks/useSyncStatus';
import { Button } from '../Button';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const { sessionManager, dependencies } = useAppRuntime();
  const requestConfirmation = useConfirmation();
  const { localCount, conflictCount } = useUnsyncedCounts();
  const unsyncedCount = localCount + conflictCount;

  async function confirmSignOut(): Promise<void> {
    const textKey = unsyncedCount > 0 ? 'unsynced' : 'synced';
    const isConfirmed = await requestConfirmation({
      title: t(`settings.signOut.${textKey}.title`, { count: unsyncedCount }),
      message: t(`settings.signOut.${textKey}.message`),
      confirmLabel: t(`settings.signOut.${textKey}.confirm`),
      isDestructive: unsyncedCount > 0,
    });
    if (isConfirmed) {
      await Promise.all([
        sessionManager.signOut('requested'),
        dependencies.sharing.deleteSharedFiles(),
        dependencies.photoPicker.deletePhotos(),
      ]);
    }
  }

  return (
    <Button
      label={t('settings.signOut.label')}
      icon="logout"
      variant="outlined"
      onPress={confirmSignOut}
    />
  );
}
