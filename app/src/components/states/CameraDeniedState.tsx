import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../context/AppContext';
import { Button } from '../Button';
import { EmptyState } from './EmptyState';

type Props = {
  onSearch: () => void;
  /** Further ways to go on without the camera. */
  children?: ReactNode;
};

export function CameraDeniedState({ onSearch, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { links } = useDependencies();
  return (
    <EmptyState
      picture="camera"
      title={t('logFood.cameraDenied.title')}
      message={t('logFood.cameraDenied.message')}
    >
      <Button
        label={t('logFood.cameraDenied.openSettings')}
        icon="cog-outline"
        onPress={links.openAppSettings}
      />
      <Button
        label={t('logFood.searchInstead')}
        icon="magnify"
        variant="tonal"
        onPress={onSearch}
      />
      {children}
    </EmptyState>
  );
}
