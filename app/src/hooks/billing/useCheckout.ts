import { useRef, useState } from 'react';
import { useDependencies } from '../../context/AppContext';
import { getErrorCode } from '../../services/apiClient';
import type { OfferPlan } from '../../types/billing.type';
import { usePurchaseVerification, useSubscription } from './useSubscription';

type CheckoutAction = 'purchase' | 'restore';

export type CheckoutOutcome =
  | 'canceled'
  | 'purchaseFailed'
  | 'restored'
  | 'nothingToRestore'
  | 'restoreFailed'
  | 'otherAccount'
  | 'unverified';

export type Checkout = {
  runningAction: CheckoutAction | null;
  /** `null` when the subscription's status says all there is to say. */
  outcome: CheckoutOutcome | null;
  purchasePlan: (plan: OfferPlan, obfuscatedAccountId: string) => void;
  restorePurchases: () => void;
};

function getFailureOutcome(
  action: CheckoutAction,
  error: unknown,
): CheckoutOutcome {
  switch (getErrorCode(error)) {
    // An error without a code comes from Google Play, not from the server.
    case undefined:
    case 'invalid_purchase':
      return `${action}Failed`;
    case 'purchase_of_other_account':
      return 'otherAccount';
    default:
      return 'unverified';
  }
}

/** Purchases and restores Premium, one action at a time. */
export function useCheckout(): Checkout {
  const { billing } = useDependencies();
  const verifyPurchases = usePurchaseVerification();
  const isPremium = useSubscription().data?.premium;
  const isRunningRef = useRef(false);
  const [runningAction, setRunningAction] = useState<CheckoutAction | null>(
    null,
  );
  const [outcome, setOutcome] = useState<CheckoutOutcome | null>(null);

  async function runAction(
    action: CheckoutAction,
    operation: () => Promise<CheckoutOutcome | null>,
  ): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setRunningAction(action);
    setOutcome(null);
    setOutcome(
      await operation().catch(error => getFailureOutcome(action, error)),
    );
    setRunningAction(null);
    isRunningRef.current = false;
  }

  // Purchase sync can change the subscription after an action has ended.
  const isOutdated = outcome === (isPremium ? 'unverified' : 'restored');

  return {
    runningAction,
    outcome: isOutdated ? null : outcome,
    purchasePlan: (plan, obfuscatedAccountId) =>
      runAction('purchase', async () => {
        const purchaseTokens = await billing.purchase(
          plan,
          obfuscatedAccountId,
        );
        await verifyPurchases(purchaseTokens);
        return purchaseTokens.length === 0 ? 'canceled' : null;
      }),
    restorePurchases: () =>
      runAction('restore', async () =>
        (await verifyPurchases(await billing.restore()))
          ? 'restored'
          : 'nothingToRestore',
      ),
  };
}
