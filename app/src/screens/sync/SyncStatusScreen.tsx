import type { RecordType } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PictureName } from '../../assets/pictures.data';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Tile } from '../../components/Picture';
import { EmptyState } from '../../components/states/EmptyState';
import { Notice } from '../../components/states/Notice';
import { useFormat } from '../../context/FormatContext';
import { useUser } from '../../context/SessionContext';
import { getErrorText } from '../../helpers/errorText.helper';
import { joinDetails } from '../../helpers/joinDetails.helper';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  useSyncStatus,
  useUnsyncedCounts,
  useUnsyncedRecords,
} from '../../hooks/useSyncStatus';
import type { UnsyncedRecord } from '../../storage/SyncStore';

const MAX_ROW_COUNT = 50;

const RECORD_PICTURES: Record<RecordType, PictureName> = {
  profile: 'clipboard',
  targets: 'target',
  diary_entry: 'plate',
  water_log: 'water',
  weight_entry: 'scales',
  custom_food: 'label',
  favorite_food: 'heart',
  recipe: 'book',
  workout: 'biceps',
  program: 'calendar',
  custom_exercise: 'lifting',
  health_sync: 'phone',
};

function UnsyncedRow({ record }: { record: UnsyncedRecord }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const details = [
    t(record.isDeleted ? 'sync.deleted' : 'sync.saved'),
    record.date && formatDate(record.date, 'dayShortMonth'),
  ];

  return (
    <ListRow
      leading={<Tile picture={RECORD_PICTURES[record.type]} />}
      title={record.name ?? t(`sync.recordTypes.${record.type}`)}
      subtitle={joinDetails(...details)}
      value={
        <Badge
          label={t(`sync.states.${record.syncState}`)}
          tone={record.syncState === 'conflict' ? 'warning' : 'neutral'}
        />
      }
    />
  );
}

export function SyncStatusScreen(): ReactNode {
  const { t } = useTranslation();
  const { syncEngine } = useUser();
  const isOnline = useIsOnline();
  const { isSyncing, error } = useSyncStatus();
  const { localCount, conflictCount } = useUnsyncedCounts();
  const records = useUnsyncedRecords(MAX_ROW_COUNT);
  const hiddenCount = localCount + conflictCount - records.length;

  return (
    <Screen
      header={<ScreenHeader title={t('sync.title')} />}
      footer={
        <Button
          label={t('sync.syncNow')}
          icon="sync"
          variant="tonal"
          isDisabled={!isOnline}
          isLoading={isSyncing}
          onPress={syncEngine.syncNow}
        />
      }
    >
      {!isOnline && (
        <Notice
          tone="neutral"
          icon="cloud-off-outline"
          message={t('sync.offline', { count: localCount })}
        />
      )}
      {isOnline && error !== null && (
        <Notice message={getErrorText(error, t)} />
      )}
      {conflictCount > 0 && (
        <Notice message={t('sync.conflictHelp', { count: conflictCount })} />
      )}
      {records.length === 0 ? (
        <EmptyState
          picture="checkMark"
          title={t('sync.upToDate.title')}
          message={t('sync.upToDate.message')}
        />
      ) : (
        <ListCard>
          {records.map(record => (
            <UnsyncedRow key={`${record.type}/${record.id}`} record={record} />
          ))}
        </ListCard>
      )}
      {hiddenCount > 0 && (
        <AppText color="textMuted" align="center">
          {t('sync.more', { count: hiddenCount })}
        </AppText>
      )}
    </Screen>
  );
}
