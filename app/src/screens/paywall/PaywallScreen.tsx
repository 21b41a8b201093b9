import { FREE_QUOTA_LIMITS } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CheckoutNotice } from '../../components/paywall/CheckoutNotice';
import { FeatureTable } from '../../components/paywall/FeatureTable';
import { PaywallLayout } from '../../components/paywall/PaywallLayout';
import { PaywallOffer } from '../../components/paywall/PaywallOffer';
import { useCheckout } from '../../hooks/billing/useCheckout';
import { useSubscription } from '../../hooks/billing/useSubscription';
import type { MainScreenProps } from '../../types/routes/main.type';

export function PaywallScreen({
  navigation,
  route,
}: MainScreenProps<'Paywall'>): ReactNode {
  const { t } = useTranslation();
  const subscription = useSubscription();
  const checkout = useCheckout();
  const reason = route.params?.exceededQuota ?? 'none';

  if (subscription.data?.premium) {
    return (
      <PaywallLayout
        title={t('paywall.subscribed.title')}
        message={t('paywall.subscribed.message')}
        headerAction={null}
        footer={
          <>
            {checkout.outcome === 'restored' && (
              <CheckoutNotice outcome="restored" />
            )}
            <Button label={t('common.continue')} onPress={navigation.goBack} />
          </>
        }
      >
        <FeatureTable />
      </PaywallLayout>
    );
  }

  return (
    <PaywallLayout
      title={t('paywall.title')}
      message={t(`paywall.reasons.${reason}`, {
        limit: FREE_QUOTA_LIMITS.photoScans,
      })}
      headerAction={
        <Button
          label={t('paywall.restore')}
          variant="text"
          isCompact
          isLoading={checkout.runningAction === 'restore'}
          onPress={checkout.restorePurchases}
        />
      }
      footer={
        <>
          <CheckoutNotice outcome={checkout.outcome} />
          <PaywallOffer checkout={checkout} />
        </>
      }
    >
      <FeatureTable />
    </PaywallLayout>
  );
}
