import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ErrorState, OfflineState } from '../../components/states/ErrorState';
import { Skeleton, SkeletonList } from '../../components/states/Skeleton';
import { RADII } from '../../constants/layout';
import { useAppRuntime } from '../../context/AppContext';
import { useUser } from '../../context/SessionContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSyncStatus } from '../../hooks/useSyncStatus';

/** Shown from sign-in until the account's records have arrived. */
export function FirstSyncScreen(): ReactNode {
  const { t } = useTranslation();
  const { sessionManager } = useAppRuntime();
  const { syncEngine } = useUser();
  const { isSyncing, error } = useSyncStatus();
  const isOnline = useIsOnline();
  const signOutButton = (
    <Button
      label={t('sync.signOut')}
      variant="text"
      onPress={() => sessionManager.signOut('requested')}
    />
  );

  if (!isOnline) {
    return (
      <Screen>
        <OfflineState>{signOutButton}</OfflineState>
      </Screen>
    );
  }
  if (error && !isSyncing) {
    return (
      <Screen>
        <ErrorState error={error} onRetry={syncEngine.syncNow}>
          {signOutButton}
        </ErrorState>
      </Screen>
    );
  }
  return (
    <Screen
      header={
        <ScreenHeader leading="none">
          <Skeleton width={46} height={46} radius={RADII.pill} />
          <Skeleton width="55%" height={20} />
        </ScreenHeader>
      }
    >
      <Skeleton height={282} radius={RADII.darkCard} />
      <Skeleton height={76} radius={RADII.card} />
      <SkeletonList rowCount={3} />
    </Screen>
  );
}
