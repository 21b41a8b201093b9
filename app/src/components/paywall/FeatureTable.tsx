import { FREE_QUOTA_LIMITS } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { CARD_PADDING } from '../Card';
import { Icon } from '../Icon';
import { ListCard } from '../layout/ListCard';
import { Column, Row } from '../layout/Stack';

type FeatureRowProps = { feature: string; freeLimit?: string };

const FEATURE_COLUMN_FLEX = 2.2;

function FeatureRow({ feature, freeLimit }: FeatureRowProps): ReactNode {
  const { t } = useTranslation();
  const summary = t('paywall.features.summary', {
    feature,
    free: freeLimit ?? t('paywall.features.included'),
    premium: t(`paywall.features.${freeLimit ? 'unlimited' : 'included'}`),
  });

  return (
    <Row accessible aria-label={summary} gap={2} style={styles.row}>
      <Column flex={FEATURE_COLUMN_FLEX}>
        <AppText>{feature}</AppText>
      </Column>
      <Column flex={1} align="center">
        {freeLimit ? (
          <AppText variant="small" color="textMuted" align="center">
            {freeLimit}
          </AppText>
        ) : (
          <Icon name="check" size={18} color="textMuted" />
        )}
      </Column>
      <Column flex={1} align="center">
        {freeLimit ? (
          <AppText
            variant="small"
            weight="semibold"
            color="primary"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {t('paywall.features.unlimited')}
          </AppText>
        ) : (
          <Icon name="check" size={18} color="primary" />
        )}
      </Column>
    </Row>
  );
}

export function FeatureTable(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard>
      <Row aria-hidden gap={2} style={styles.row}>
        <Column flex={FEATURE_COLUMN_FLEX} />
        <Column flex={1} align="center">
          <AppText variant="caption" color="textMuted">
            {t('paywall.free')}
          </AppText>
        </Column>
        <Column flex={1} align="center">
          <Badge label={t('paywall.premium')} />
        </Column>
      </Row>
      <FeatureRow
        feature={t('paywall.features.photoScans')}
        freeLimit={t('paywall.features.perDay', {
          limit: FREE_QUOTA_LIMITS.photoScans,
        })}
      />
      <FeatureRow
        feature={t('paywall.features.coachSessions')}
        freeLimit={t('paywall.features.perWeek', {
          limit: FREE_QUOTA_LIMITS.coachSessions,
        })}
      />
      <FeatureRow feature={t('paywall.features.search')} />
      <FeatureRow feature={t('paywall.features.workouts')} />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: CARD_PADDING, paddingVertical: 10 },
});
