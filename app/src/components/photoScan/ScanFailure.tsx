import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PictureName } from '../../assets/pictures.data';
import type { ScanProblem } from '../../helpers/photoScan.helper';
import { useAccount } from '../../hooks/useAccount';
import { Button } from '../Button';
import { Screen } from '../layout/Screen';
import { Row } from '../layout/Stack';
import { EmptyState } from '../states/EmptyState';
import { ScanHeader } from './ScanHeader';
import { ScanPhoto } from './ScanPhoto';
import { SearchInsteadButton } from './SearchInsteadButton';

type Props = {
  photoUri: string;
  problem: ScanProblem;
  onRetry: () => void;
  onNewPhoto: () => void;
  onSearch: () => void;
};

const PROBLEM_PICTURES: Record<ScanProblem, PictureName> = {
  noFood: 'plate',
  timedOut: 'hourglass',
  failed: 'warning',
  busy: 'hourglass',
  offline: 'antenna',
  quotaExceeded: 'crown',
};

export function ScanFailure({
  photoUri,
  problem,
  onRetry,
  onNewPhoto,
  onSearch,
}: Props): ReactNode {
  const { t } = useTranslation();
  const hasFreeScans = Boolean(useAccount().data?.remainingQuotas.photoScans);
  const message = t(`photoScan.problems.${problem}.message`);

  return (
    <Screen
      header={<ScanHeader />}
      footer={
        <>
          <Row align="stretch">
            {problem !== 'noFood' && (
              <Button
                label={t('common.tryAgain')}
                icon="refresh"
                variant="tonal"
                style={styles.button}
                onPress={onRetry}
              />
            )}
            <Button
              label={t('photoScan.newPhoto')}
              icon="camera-outline"
              variant="tonal"
              style={styles.button}
              onPress={onNewPhoto}
            />
          </Row>
          <SearchInsteadButton variant="primary" onPress={onSearch} />
        </>
      }
    >
      <ScanPhoto uri={photoUri} isCompact />
      <EmptyState
        picture={PROBLEM_PICTURES[problem]}
        title={t(`photoScan.problems.${problem}.title`)}
        message={
          hasFreeScans ? `${message} ${t('photoScan.notCounted')}` : message
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingHorizontal: 12 },
});
