import { HEALTH_DATA_TYPES } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { DataTypeTable } from '../../components/healthConnect/DataTypeTable';
import {
  DeniedNotice,
  FailureNotice,
  RejectedNotice,
} from '../../components/healthConnect/HealthSyncNotices';
import { MasterSwitchCard } from '../../components/healthConnect/MasterSwitchCard';
import { UnavailableState } from '../../components/healthConnect/UnavailableState';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { ErrorState } from '../../components/states/ErrorState';
import { Skeleton, SkeletonList } from '../../components/states/Skeleton';
import { RADII } from '../../constants/layout';
import { useHealthAvailability } from '../../hooks/healthConnect/useHealthAvailability';

function HealthConnectContent(): ReactNode {
  const { t } = useTranslation();
  const availability = useHealthAvailability();

  if (availability.isPending) {
    return (
      <>
        <Skeleton height={126} radius={RADII.card} />
        <SectionHeader title={t('healthConnect.whatToShare')} />
        <SkeletonList rowCount={HEALTH_DATA_TYPES.length} />
      </>
    );
  }
  if (availability.isError) {
    return (
      <ErrorState error={availability.error} onRetry={availability.refetch} />
    );
  }
  if (availability.data !== 'available') {
    return <UnavailableState availability={availability.data} />;
  }
  return (
    <>
      <MasterSwitchCard />
      <FailureNotice />
      <SectionHeader title={t('healthConnect.whatToShare')} />
      <DataTypeTable />
      <DeniedNotice />
      <RejectedNotice />
      <AppText variant="caption" color="textMuted">
        {t('healthConnect.explanation')}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {t('healthConnect.footnote')}
      </AppText>
    </>
  );
}

export function HealthConnectScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('healthConnect.title')} />}>
      <HealthConnectContent />
    </Screen>
  );
}
