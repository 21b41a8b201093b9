import {
  type BasePlanId,
  getSubscriptionStatus,
  type SubscriptionStatus,
} from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GAP, RADII } from '../../constants/layout';
import { useDependencies } from '../../context/AppContext';
import { getErrorText } from '../../helpers/errorText.helper';
import { calculateSavingPercent } from '../../helpers/planPrice.helper';
import type { Checkout } from '../../hooks/billing/useCheckout';
import { useOffer } from '../../hooks/billing/useOffer';
import { useSubscription } from '../../hooks/billing/useSubscription';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Column, Row } from '../layout/Stack';
import { Notice } from '../states/Notice';
import { Skeleton } from '../states/Skeleton';
import { PlanCard } from './PlanCard';

type UnavailableProps = {
  serverError: Error | null;
  isRetrying: boolean;
  onRetry: () => void;
};
type SuspendedProps = { status: SubscriptionStatus; managementUrl: string };

/** Google Play sells no second subscription while the first has one of these statuses. */
const SUSPENDED_STATUSES: SubscriptionStatus[] = [
  'pending',
  'onHold',
  'paused',
];

function OfferSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      gap={GAP}
    >
      <Row gap={10}>
        <Column flex={1}>
          <Skeleton height={90} radius={RADII.card} />
        </Column>
        <Column flex={1}>
          <Skeleton height={90} radius={RADII.card} />
        </Column>
      </Row>
      <Skeleton height={52} radius={RADII.pill} />
      <Column align="center">
        <Skeleton height={17} width="60%" />
      </Column>
    </Column>
  );
}

function UnavailableOffer({
  serverError,
  isRetrying,
  onRetry,
}: UnavailableProps): ReactNode {
  const { t } = useTranslation();
  const message = serverError
    ? getErrorText(serverError, t, {
        billing_unavailable: t('paywall.unavailable.server'),
      })
    : t('paywall.unavailable.store');
  return (
    <>
      <Notice
        icon="store-off-outline"
        title={t('paywall.unavailable.title')}
        message={message}
      />
      <Button
        label={t('common.tryAgain')}
        icon="refresh"
        isLoading={isRetrying}
        onPress={onRetry}
      />
    </>
  );
}

function SuspendedPurchase({
  status,
  managementUrl,
}: SuspendedProps): ReactNode {
  const { t } = useTranslation();
  const { links } = useDependencies();
  return (
    <>
      <Notice
        tone="info"
        icon="clock-outline"
        title={t(`paywall.statuses.${status}.label`)}
        message={t(`paywall.statuses.${status}.message`)}
      />
      <Button
        label={t('paywall.manage')}
        icon="google-play"
        variant="tonal"
        onPress={() => links.openUrl(managementUrl)}
      />
    </>
  );
}

/** The plans and the button that buys one, or the reason why none can be bought. */
export function PaywallOffer({ checkout }: { checkout: Checkout }): ReactNode {
  const { t } = useTranslation();
  const subscription = useSubscription();
  const offer = useOffer();
  const [selectedPlanId, setSelectedPlanId] = useState<BasePlanId>();
  const plans = offer.data ?? [];
  const selectedPlan =
    plans.find(plan => plan.basePlanId === selectedPlanId) ?? plans[0];

  if (subscription.isPending || offer.isPending) {
    return <OfferSkeleton />;
  }
  if (subscription.isError || offer.isError || !selectedPlan) {
    return (
      <UnavailableOffer
        serverError={subscription.error}
        isRetrying={subscription.isFetching || offer.isFetching}
        onRetry={() => Promise.all([subscription.refetch(), offer.refetch()])}
      />
    );
  }
  const { managementUrl, obfuscatedAccountId } = subscription.data;
  const status = getSubscriptionStatus(subscription.data);
  if (SUSPENDED_STATUSES.includes(status)) {
    return <SuspendedPurchase status={status} managementUrl={managementUrl} />;
  }

  return (
    <>
      <Row role="radiogroup" gap={10} align="stretch">
        {plans.map(plan => (
          <PlanCard
            key={plan.basePlanId}
            plan={plan}
            savingPercent={calculateSavingPercent(plan, plans)}
            isSelected={plan === selectedPlan}
            onPress={() => setSelectedPlanId(plan.basePlanId)}
          />
        ))}
      </Row>
      <Button
        label={t(`paywall.plans.${selectedPlan.basePlanId}.subscribe`, {
          price: selectedPlan.formattedPrice,
        })}
        isLoading={checkout.runningAction === 'purchase'}
        onPress={() => checkout.purchasePlan(selectedPlan, obfuscatedAccountId)}
      />
      <AppText variant="caption" color="textMuted" align="center">
        {t('paywall.renewalTerms')}
      </AppText>
    </>
  );
}
