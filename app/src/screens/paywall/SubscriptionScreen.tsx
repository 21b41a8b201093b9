import { useNavigation } from '@react-navigation/native';
import type { Subscription } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { CheckoutNotice } from '../../components/paywall/CheckoutNotice';
import { FeatureTable } from '../../components/paywall/FeatureTable';
import { QuotaList } from '../../components/paywall/QuotaList';
import { SubscriptionCard } from '../../components/paywall/SubscriptionCard';
import { Tile } from '../../components/Picture';
import { ErrorState } from '../../components/states/ErrorState';
import { Notice } from '../../components/states/Notice';
import { Skeleton, SkeletonList } from '../../components/states/Skeleton';
import { RADII } from '../../constants/layout';
import { useDependencies } from '../../context/AppContext';
import { useCheckout } from '../../hooks/billing/useCheckout';
import { useSubscription } from '../../hooks/billing/useSubscription';
import { getErrorCode } from '../../services/apiClient';

function SubscriptionDetails({
  subscription,
}: {
  subscription: Subscription;
}): ReactNode {
  const { t } = useTranslation();
  const { links } = useDependencies();
  return (
    <>
      <SubscriptionCard subscription={subscription} />
      <QuotaList />
      {!subscription.purchase && <FeatureTable />}
      {subscription.purchase && (
        <ListCard>
          <ListRow
            leading={<Tile icon="google-play" />}
            title={t('paywall.manage')}
            subtitle={t('paywall.subscription.manageHelp')}
            value={<Icon name="open-in-new" size={18} color="textMuted" />}
            hasChevron={false}
            onPress={() => links.openUrl(subscription.managementUrl)}
          />
        </ListCard>
      )}
    </>
  );
}

function SubscriptionContent(): ReactNode {
  const { t } = useTranslation();
  const { data, error, refetch } = useSubscription();

  if (data) {
    return <SubscriptionDetails subscription={data} />;
  }
  if (getErrorCode(error) === 'billing_unavailable') {
    return (
      <>
        <Notice
          tone="neutral"
          icon="store-off-outline"
          message={t('paywall.unavailable.server')}
        />
        <QuotaList />
      </>
    );
  }
  if (error) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  return (
    <>
      <Skeleton height={116} radius={RADII.darkCard} />
      <SkeletonList rowCount={2} />
    </>
  );
}

export function SubscriptionScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const subscription = useSubscription().data;
  const checkout = useCheckout();

  return (
    <Screen
      header={<ScreenHeader title={t('paywall.subscription.title')} />}
      footer={
        subscription && (
          <>
            <CheckoutNotice outcome={checkout.outcome} />
            {!subscription.premium && (
              <Button
                label={t('paywall.subscription.seePremium')}
                onPress={() => navigation.navigate('Paywall')}
              />
            )}
            <Button
              label={t('paywall.restore')}
              variant="text"
              isLoading={checkout.runningAction === 'restore'}
              onPress={checkout.restorePurchases}
            />
          </>
        )
      }
    >
      <SubscriptionContent />
    </Screen>
  );
}
