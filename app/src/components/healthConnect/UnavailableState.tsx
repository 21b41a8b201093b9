import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../context/AppContext';
import { useHealthSyncEngine } from '../../context/HealthConnectContext';
import { useHealthAction } from '../../hooks/healthConnect/useHealthAction';
import { useHealthSync } from '../../hooks/healthConnect/useHealthSync';
import type { HealthConnectAvailability } from '../../types/healthConnect.type';
import { Button } from '../Button';
import { EmptyState } from '../states/EmptyState';

type Props = { availability: Exclude<HealthConnectAvailability, 'available'> };

const STORE_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

export function UnavailableState({ availability }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { links } = useDependencies();
  const engine = useHealthSyncEngine();
  const runAction = useHealthAction();
  const { enabled } = useHealthSync();
  const isUpdateRequired = availability === 'updateRequired';

  return (
    <EmptyState
      picture={isUpdateRequired ? 'heart' : 'phone'}
      title={t(`healthConnect.${availability}.title`)}
      message={t(`healthConnect.${availability}.message`)}
    >
      {isUpdateRequired ? (
        <Button
          label={t('healthConnect.updateRequired.action')}
          icon="google-play"
          onPress={() => runAction(() => links.openUrl(STORE_URL))}
        />
      ) : (
        <Button
          label={t('healthConnect.unavailable.action')}
          variant="tonal"
          onPress={navigation.goBack}
        />
      )}
      {enabled && (
        <Button
          label={t('healthConnect.turnOff')}
          variant="text"
          onPress={() => runAction(() => engine.setEnabled(false))}
        />
      )}
    </EmptyState>
  );
}
