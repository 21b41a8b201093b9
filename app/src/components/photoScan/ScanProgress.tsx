import { SCAN_SLOW_AFTER_MS, SCAN_TIMEOUT_MS } from '@sorrel/domain';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../context/AppContext';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Screen } from '../layout/Screen';
import { Column, Row } from '../layout/Stack';
import { ProgressRing } from '../progress/ProgressRing';
import { SkeletonList } from '../states/Skeleton';
import { ScanHeader } from './ScanHeader';
import { ScanPhoto } from './ScanPhoto';
import { SearchInsteadButton } from './SearchInsteadButton';

type Props = { photoUri: string; onSearch: () => void };

const TICK_INTERVAL_MS = 200;

function useElapsedMs(): number {
  const { clock } = useDependencies();
  const [elapsedMs, setElapsedMs] = useState(0);
  useEffect(() => {
    const startMs = clock.getNowMs();
    const timer = setInterval(
      () => setElapsedMs(clock.getNowMs() - startMs),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [clock]);
  return elapsedMs;
}

function ScanStatusCard(): ReactNode {
  const { t } = useTranslation();
  const elapsedMs = useElapsedMs();
  return (
    <Card>
      <Row gap={14}>
        <ProgressRing
          progress={elapsedMs / SCAN_TIMEOUT_MS}
          size={44}
          strokeWidth={5}
          color="brand"
        />
        <Column flex={1}>
          <AppText variant="label" aria-live="polite">
            {t(
              elapsedMs >= SCAN_SLOW_AFTER_MS
                ? 'photoScan.slow'
                : 'photoScan.recognizing',
            )}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

export function ScanProgress({ photoUri, onSearch }: Props): ReactNode {
  return (
    <Screen
      header={<ScanHeader />}
      footer={<SearchInsteadButton variant="tonal" onPress={onSearch} />}
    >
      <ScanPhoto uri={photoUri} hasSpinner />
      <ScanStatusCard />
      <SkeletonList rowCount={3} />
    </Screen>
  );
}
