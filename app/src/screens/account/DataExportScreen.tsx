import { CSV_EXPORT_NAMES } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { DarkCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Column, Row } from '../../components/layout/Stack';
import { Picture, Tile } from '../../components/Picture';
import { Notice } from '../../components/states/Notice';
import { useTheme } from '../../context/ThemeContext';
import { getErrorText } from '../../helpers/errorText.helper';
import {
  type ExportName,
  useDataExport,
} from '../../hooks/account/useDataExport';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSyncStatus, useUnsyncedCounts } from '../../hooks/useSyncStatus';

type RowProps = {
  name: ExportName;
  dataExport: ReturnType<typeof useDataExport>;
};

const PICTURES = {
  all: 'package',
  diary: 'plate',
  weight: 'scales',
  workouts: 'biceps',
} as const;

function ExportRow({ name, dataExport }: RowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isPreparing = dataExport.isPending && dataExport.variables === name;

  return (
    <ListRow
      leading={<Tile picture={PICTURES[name]} />}
      title={t(`account.export.files.${name}.title`)}
      badge={<Badge label={name === 'all' ? 'JSON' : 'CSV'} tone="neutral" />}
      subtitle={t(
        isPreparing
          ? 'account.export.preparing'
          : `account.export.files.${name}.description`,
      )}
      value={
        isPreparing ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Icon
            name="share-variant-outline"
            color={dataExport.isPending ? 'mutedGraphic' : 'primary'}
          />
        )
      }
      hasChevron={false}
      onPress={dataExport.isPending ? undefined : () => dataExport.mutate(name)}
    />
  );
}

function ExportNotice({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasSyncFailed = useSyncStatus().error !== null;
  const { localCount, conflictCount } = useUnsyncedCounts();
  // An export syncs first, so local changes are missing only while syncing fails.
  const missingCount = conflictCount + (hasSyncFailed ? localCount : 0);

  if (!isOnline) {
    return (
      <Notice
        tone="neutral"
        icon="cloud-off-outline"
        message={t('common.errors.offline')}
      />
    );
  }
  if (error) {
    return <Notice message={getErrorText(error, t)} />;
  }
  return (
    missingCount > 0 && (
      <Notice message={t('account.export.unsynced', { count: missingCount })} />
    )
  );
}

export function DataExportScreen(): ReactNode {
  const { t } = useTranslation();
  const dataExport = useDataExport();

  return (
    <Screen header={<ScreenHeader title={t('account.export.title')} />}>
      <DarkCard>
        <Row gap={14}>
          <Picture name="shield" size={48} />
          <Column flex={1}>
            <AppText>{t('account.export.message')}</AppText>
          </Column>
        </Row>
      </DarkCard>
      <ExportNotice error={dataExport.error} />
      <SectionHeader title={t('account.export.everything')} />
      <ListCard>
        <ExportRow name="all" dataExport={dataExport} />
      </ListCard>
      <SectionHeader title={t('account.export.spreadsheets')} />
      <ListCard>
        {CSV_EXPORT_NAMES.map(name => (
          <ExportRow key={name} name={name} dataExport={dataExport} />
        ))}
      </ListCard>
      <AppText variant="caption" color="textMuted">
        {t('account.export.note')}
      </AppText>
    </Screen>
  );
}
