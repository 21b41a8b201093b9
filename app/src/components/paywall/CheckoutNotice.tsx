import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CheckoutOutcome } from '../../hooks/billing/useCheckout';
import type { ColorTone } from '../Badge';
import type { IconName } from '../Icon';
import { Notice } from '../states/Notice';

/** Any other outcome is a failure, and has the default appearance. */
const APPEARANCES: Partial<
  Record<CheckoutOutcome, { tone: ColorTone; icon: IconName }>
> = {
  restored: { tone: 'primary', icon: 'check-circle-outline' },
  canceled: { tone: 'neutral', icon: 'information-outline' },
  nothingToRestore: { tone: 'neutral', icon: 'information-outline' },
};

export function CheckoutNotice({
  outcome,
}: {
  outcome: CheckoutOutcome | null;
}): ReactNode {
  const { t } = useTranslation();
  return (
    outcome && (
      <Notice
        {...APPEARANCES[outcome]}
        message={t(`paywall.outcomes.${outcome}`)}
      />
    )
  );
}
