import {
  countDaysBetween,
  getLocalDate,
  getLocalTime,
  listActiveToggles,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext';
import { useHealthSyncEngine } from '../../context/HealthConnectContext';
import { useProfile } from '../../context/ProfileContext';
import { useUser } from '../../context/SessionContext';
import { useHealthAction } from '../../hooks/healthConnect/useHealthAction';
import {
  useHealthSync,
  useHealthSyncStatus,
} from '../../hooks/healthConnect/useHealthSync';
import { useToday } from '../../hooks/useClock';
import { useSetting } from '../../hooks/useSetting';
import { LAST_HEALTH_SYNC_MS } from '../../storage/healthConnect/healthSettings';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Toggle } from '../forms/Toggle';
import { Column, Row } from '../layout/Stack';
import { Tile } from '../Picture';

const RECENT_DAYS = ['today', 'yesterday'] as const;

function useLastSyncText(): string | null {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormat();
  const { timeZone } = useProfile();
  const today = useToday();
  const [lastSyncMs] = useSetting(
    useUser().storage.settings,
    LAST_HEALTH_SYNC_MS,
  );
  if (lastSyncMs === null) {
    return null;
  }
  const date = getLocalDate(lastSyncMs, timeZone);
  const day = RECENT_DAYS[countDaysBetween(date, today)] ?? 'earlier';
  return t(`healthConnect.lastSync.${day}`, {
    date: formatDate(date, 'dayShortMonth'),
    time: formatTime(getLocalTime(lastSyncMs, timeZone)),
  });
}

export function MasterSwitchCard(): ReactNode {
  const { t } = useTranslation();
  const engine = useHealthSyncEngine();
  const runAction = useHealthAction();
  const healthSync = useHealthSync();
  const { isSyncing } = useHealthSyncStatus();
  const lastSyncText = useLastSyncText();
  const hasActiveToggle = listActiveToggles(healthSync).length > 0;

  function getStatusText(): string {
    if (!healthSync.enabled) {
      return t('healthConnect.off');
    }
    if (!hasActiveToggle) {
      return t('healthConnect.chooseTypes');
    }
    return lastSyncText ?? t('healthConnect.lastSync.never');
  }

  return (
    <Card>
      <Column gap={12}>
        <Row gap={10}>
          <Tile icon="heart-pulse" />
          <Column flex={1} gap={1}>
            <AppText variant="label">{t('healthConnect.masterSwitch')}</AppText>
            <AppText variant="caption" color="textMuted">
              {getStatusText()}
            </AppText>
          </Column>
          <Toggle
            label={t('healthConnect.masterSwitch')}
            isOn={healthSync.enabled}
            onChange={isOn => runAction(() => engine.setEnabled(isOn))}
          />
        </Row>
        <Button
          label={t(
            hasActiveToggle && isSyncing
              ? 'healthConnect.syncing'
              : 'healthConnect.syncNow',
          )}
          icon="sync"
          variant="tonal"
          isCompact
          isDisabled={!hasActiveToggle}
          isLoading={hasActiveToggle && isSyncing}
          onPress={engine.syncNow}
        />
      </Column>
    </Card>
  );
}
