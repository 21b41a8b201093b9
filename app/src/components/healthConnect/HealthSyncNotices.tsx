import type { HealthToggle } from '@sorrel/domain';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../context/AppContext';
import { useHealthSyncEngine } from '../../context/HealthConnectContext';
import { useHealthAction } from '../../hooks/healthConnect/useHealthAction';
import {
  useDeniedToggles,
  useHealthSyncStatus,
} from '../../hooks/healthConnect/useHealthSync';
import { Notice } from '../states/Notice';

/** Formats "reading weight, writing weight and reading nutrition". Hermes has no `Intl.ListFormat`. */
function formatToggles(toggles: HealthToggle[], t: TFunction): string {
  const phrases = toggles.map(({ dataType, direction }) =>
    t(`healthConnect.directions.${direction}.phrase`, {
      dataType: t(`healthConnect.dataTypes.${dataType}.noun`),
    }),
  );
  const last = phrases.pop() ?? '';
  return phrases.length === 0
    ? last
    : t('healthConnect.list', { others: phrases.join(', '), last });
}

export function DeniedNotice(): ReactNode {
  const { t } = useTranslation();
  const { healthConnect } = useDependencies();
  const runAction = useHealthAction();
  const deniedToggles = useDeniedToggles();

  return (
    deniedToggles.length > 0 && (
      <Notice
        message={t('healthConnect.denied', {
          count: deniedToggles.length,
          toggles: formatToggles(deniedToggles, t),
        })}
        action={{
          label: t('healthConnect.reviewPermissions'),
          onPress: () => runAction(() => healthConnect.openSettings()),
        }}
      />
    )
  );
}

export function FailureNotice(): ReactNode {
  const { t } = useTranslation();
  const engine = useHealthSyncEngine();
  const { failures } = useHealthSyncStatus();
  const reason = failures.every(failure => failure.isRateLimited)
    ? 'busy'
    : 'error';

  return (
    failures.length > 0 && (
      <Notice
        title={t('healthConnect.failed.title')}
        message={t(`healthConnect.failed.${reason}`, {
          toggles: formatToggles(failures, t),
        })}
        action={{ label: t('common.tryAgain'), onPress: engine.syncNow }}
      />
    )
  );
}

export function RejectedNotice(): ReactNode {
  const { t } = useTranslation();
  const { rejectedCount } = useHealthSyncStatus();

  return (
    rejectedCount > 0 && (
      <Notice
        tone="neutral"
        icon="information-outline"
        message={t('healthConnect.rejected', { count: rejectedCount })}
      />
    )
  );
}
