import { MAX_SCAN_HINT_LENGTH } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { usePhotoSelection } from '../../hooks/photoScan/usePhotoSelection';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Photo } from '../../types/photoPicker.type';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { DarkCard } from '../Card';
import { TextField } from '../forms/TextField';
import { Screen } from '../layout/Screen';
import { CameraDeniedState } from '../states/CameraDeniedState';
import { OfflineState } from '../states/ErrorState';
import { PlateIllustration } from './PlateIllustration';
import { ScanHeader } from './ScanHeader';
import { SearchInsteadButton } from './SearchInsteadButton';

type Props = {
  hint: string;
  onChangeHint: (hint: string) => void;
  onSelectPhoto: (photo: Photo) => void;
  onSearch: () => void;
};

function ScanIntro(): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <>
      <DarkCard style={styles.intro}>
        <PlateIllustration size={height * 0.21} />
        <AppText variant="heading" align="center">
          {t('photoScan.start.title')}
        </AppText>
        <AppText color="textMuted" align="center" style={styles.message}>
          {t('photoScan.start.message')}
        </AppText>
      </DarkCard>
      <AppText variant="caption" color="textMuted" align="center">
        {t('photoScan.start.privacy')}
      </AppText>
    </>
  );
}

export function ScanStart({
  hint,
  onChangeHint,
  onSelectPhoto,
  onSearch,
}: Props): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isCameraDenied, activeSource, selectPhoto } =
    usePhotoSelection(onSelectPhoto);
  const galleryButton = (
    <Button
      label={t('photoScan.sources.gallery.label')}
      icon="image-outline"
      variant={isCameraDenied ? 'text' : 'tonal'}
      isLoading={activeSource === 'gallery'}
      onPress={() => selectPhoto('gallery')}
    />
  );

  if (!isOnline || isCameraDenied) {
    return (
      <Screen header={<ScanHeader />}>
        {isOnline ? (
          <CameraDeniedState onSearch={onSearch}>
            {galleryButton}
          </CameraDeniedState>
        ) : (
          <OfflineState>
            <SearchInsteadButton variant="primary" onPress={onSearch} />
          </OfflineState>
        )}
      </Screen>
    );
  }

  return (
    <Screen
      header={<ScanHeader />}
      footer={
        <>
          <TextField
            label={t('photoScan.hint.label')}
            placeholder={t('photoScan.hint.placeholder')}
            maxLength={MAX_SCAN_HINT_LENGTH}
            value={hint}
            onChangeText={onChangeHint}
          />
          <Button
            label={t('photoScan.sources.camera.label')}
            icon="camera"
            isLoading={activeSource === 'camera'}
            onPress={() => selectPhoto('camera')}
          />
          {galleryButton}
        </>
      }
    >
      <ScanIntro />
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: {
    flexGrow: 1,
    gap: 6,
    alignItems: 'center',
    justifyContent: 'center',
  },
  message: { maxWidth: 290 },
});
