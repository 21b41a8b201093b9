import type { PurchaseState } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { devApi } from '../preview/devServer';
import type { StandIns } from '../standIns/createStandIns';
import { PURCHASE_RESULTS } from '../standIns/FakeBillingClient';
import { PanelCheckbox, PanelSelect } from './controls';

const STATE_CHANGES: { label: string; state: PurchaseState }[] = [
  { label: 'Pay', state: 'active' },
  { label: 'Cancel', state: 'canceled' },
  { label: 'Grace period', state: 'in_grace_period' },
  { label: 'Hold', state: 'on_hold' },
  { label: 'Pause', state: 'paused' },
  { label: 'Expire', state: 'expired' },
];

export function BillingSection({
  billing,
}: Pick<StandIns, 'billing'>): ReactNode {
  async function setPurchaseState(state: PurchaseState): Promise<void> {
    for (const purchaseToken of billing.purchaseTokens) {
      await devApi.put(`/play/purchases/${purchaseToken}`, { state });
    }
    billing.emitPurchasesChanged();
  }

  return (
    <section>
      <h2>Google Play</h2>
      <PanelCheckbox
        label="Store available"
        isInitiallyChecked
        onChange={isAvailable => Object.assign(billing, { isAvailable })}
      />
      <PanelSelect
        label="Purchase result"
        values={PURCHASE_RESULTS}
        onChange={purchaseResult => Object.assign(billing, { purchaseResult })}
      />
      <p>Change the latest purchase:</p>
      {STATE_CHANGES.map(({ label, state }) => (
        <button key={state} onClick={() => setPurchaseState(state)}>
          {label}
        </button>
      ))}
    </section>
  );
}
