import { useNavigation } from '@react-navigation/native';
import { FREE_QUOTA_LIMITS } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { Chip } from '../forms/Chip';
import { ScreenHeader } from '../layout/ScreenHeader';

export function ScanHeader(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useAccount().data?.remainingQuotas.photoScans ?? null;

  return (
    <ScreenHeader title={t('photoScan.title')} leading="close">
      {count !== null && (
        <Chip
          role="button"
          label={t('paywall.subscription.photoScansLeft', {
            count,
            limit: FREE_QUOTA_LIMITS.photoScans,
          })}
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
    </ScreenHeader>
  );
}
