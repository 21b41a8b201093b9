import {
  BASE_PLAN_IDS,
  getLocalDate,
  getSubscriptionStatus,
  type Subscription,
  type SubscriptionStatus,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext';
import { useProfile } from '../../context/ProfileContext';
import { AppText } from '../AppText';
import { Badge, type ColorTone } from '../Badge';
import { DarkCard } from '../Card';
import { Column, Row } from '../layout/Stack';
import { Picture } from '../Picture';

const STATUS_TONES: Record<SubscriptionStatus, ColorTone> = {
  free: 'neutral',
  pending: 'info',
  renewing: 'primary',
  ending: 'neutral',
  gracePeriod: 'warning',
  onHold: 'warning',
  paused: 'info',
  expired: 'neutral',
};

export function SubscriptionCard({
  subscription,
}: {
  subscription: Subscription;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { timeZone } = useProfile();
  const { purchase } = subscription;
  const status = getSubscriptionStatus(subscription);
  const isFree = status === 'free';
  const basePlanId = BASE_PLAN_IDS.find(id => id === purchase?.basePlanId);
  const date = purchase?.expiresAt
    ? formatDate(
        getLocalDate(Date.parse(purchase.expiresAt), timeZone),
        'withYear',
      )
    : '';

  return (
    <DarkCard>
      <Row gap={14}>
        <Column flex={1} gap={6}>
          <AppText variant="heading">
            {t(isFree ? 'common.appName' : 'paywall.title')}
          </AppText>
          <Row isWrapping gap={6}>
            <Badge
              label={t(`paywall.statuses.${status}.label`)}
              tone={STATUS_TONES[status]}
            />
            {basePlanId && !isFree && (
              <Badge
                label={t(`paywall.plans.${basePlanId}.name`)}
                tone="neutral"
              />
            )}
          </Row>
          <AppText color="textMuted">
            {t(`paywall.statuses.${status}.message`, { date })}
          </AppText>
        </Column>
        <Picture name={isFree ? 'seedling' : 'crown'} size={60} />
      </Row>
    </DarkCard>
  );
}
