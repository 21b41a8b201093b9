import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSyncStatus, useUnsyncedCounts } from '../../hooks/useSyncStatus';
import { Touchable } from '../Touchable';
import { Notice } from './Notice';

/** Appears while the phone is offline or a change could not sync, and opens the details. */
export function SyncBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { error } = useSyncStatus();
  const { localCount, conflictCount } = useUnsyncedCounts();
  const isDelayed = !isOnline || (error !== null && localCount > 0);

  if (!isDelayed && conflictCount === 0) {
    return null;
  }
  return (
    <Touchable hitSlop={4} onPress={() => navigation.navigate('SyncStatus')}>
      {isDelayed ? (
        <Notice
          tone="neutral"
          icon="cloud-off-outline"
          message={t(isOnline ? 'sync.unreachable' : 'sync.offline', {
            count: localCount,
          })}
        />
      ) : (
        <Notice message={t('sync.conflicts', { count: conflictCount })} />
      )}
    </Touchable>
  );
}
