import { createDraftItem } from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { ScanFailure } from '../../components/photoScan/ScanFailure';
import { ScanProgress } from '../../components/photoScan/ScanProgress';
import { ScanReview } from '../../components/photoScan/ScanReview';
import { ScanStart } from '../../components/photoScan/ScanStart';
import { usePhotoScan } from '../../hooks/photoScan/usePhotoScan';
import { useScanDraft } from '../../hooks/photoScan/useScanDraft';
import type { MainScreenProps } from '../../types/routes/main.type';

export function PhotoScanScreen({
  navigation,
  route,
}: MainScreenProps<'PhotoScan'>): ReactNode {
  const { date, meal } = route.params;
  const [hint, setHint] = useState('');
  const [draft, setDraft] = useScanDraft(date);
  const { attempt, scanPhoto, resetAttempt } = usePhotoScan((scan, photo) =>
    setDraft({
      date,
      meal,
      scanId: scan.id,
      photoUri: photo.uri,
      items: scan.items.map(item => createDraftItem(createUuid(), item)),
    }),
  );

  function openSearch(): void {
    navigation.popTo('LogFood', { date, meal, initialAction: 'search' });
  }

  if (draft) {
    return <ScanReview draft={draft} setDraft={setDraft} />;
  }
  if (!attempt) {
    return (
      <ScanStart
        hint={hint}
        onChangeHint={setHint}
        onSelectPhoto={photo => scanPhoto(photo, hint)}
        onSearch={openSearch}
      />
    );
  }
  if (!attempt.problem) {
    return <ScanProgress photoUri={attempt.photo.uri} onSearch={openSearch} />;
  }
  return (
    <ScanFailure
      photoUri={attempt.photo.uri}
      problem={attempt.problem}
      onRetry={() => scanPhoto(attempt.photo, hint)}
      onNewPhoto={resetAttempt}
      onSearch={openSearch}
    />
  );
}
