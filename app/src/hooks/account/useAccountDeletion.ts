import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAppRuntime } from '../../context/AppContext';
import { useApi, useUser } from '../../context/SessionContext';
import { deleteAccount } from '../../services/account.service';
import { eraseUserStorage } from '../../storage/openStorage';

/** Erases this phone's data only after the server has confirmed the deletion. */
export function useAccountDeletion(): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { storage } = useUser();
  const { sessionManager, dependencies } = useAppRuntime();

  return useMutation({
    async mutationFn() {
      await deleteAccount(api);
      if (sessionManager.getState().user) {
        await sessionManager.signOut('accountDeleted');
      } else {
        // A concurrent request received its 401 first, and that sign-out keeps unsynced records.
        eraseUserStorage(storage);
      }
      await dependencies.sharing.deleteSharedFiles();
      await dependencies.photoPicker.deletePhotos();
    },
  });
}
