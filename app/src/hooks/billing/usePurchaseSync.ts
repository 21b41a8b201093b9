import { useEffect } from 'react';
import { useDependencies } from '../../context/AppContext';
import { usePurchaseVerification } from './useSubscription';

/**
 * Sends the phone's purchases to the server on launch, resume, reconnection and change.
 * This completes a purchase that was pending, or that a crash or a lost connection interrupted.
 */
export function usePurchaseSync(): void {
  const { billing, connectivity, subscribeToResume } = useDependencies();
  const verifyPurchases = usePurchaseVerification();

  useEffect(() => {
    function syncPurchases(): void {
      if (connectivity.isOnline()) {
        billing
          .restore()
          .then(verifyPurchases)
          .catch(error => console.warn('syncPurchases failed', error));
      }
    }

    syncPurchases();
    const subscriptions = [
      billing.subscribeToPurchases(syncPurchases),
      connectivity.subscribe(syncPurchases),
      subscribeToResume(syncPurchases),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [billing, connectivity, subscribeToResume, verifyPurchases]);
}
