import { useNavigation } from '@react-navigation/native';
import { formatBarcode, getTotalAmount } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBarcodeLookup } from '../../hooks/barcode/useBarcodeLookup';
import { useLocalFoods } from '../../hooks/foods/useLocalFoods';
import { getErrorCode } from '../../services/apiClient';
import type { LogTarget } from '../../types/routes/main.type';
import { Button } from '../Button';
import { Sheet } from '../overlays/Sheet';
import { PortionSheet } from '../portion/PortionSheet';
import { EmptyState } from '../states/EmptyState';
import { ErrorState } from '../states/ErrorState';
import { SkeletonList } from '../states/Skeleton';

type Props = {
  gtin: string;
  target: LogTarget;
  onAdded: () => void;
  onClose: () => void;
};

export function BarcodeResultSheet({
  gtin,
  target,
  onAdded,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { measureFood } = useLocalFoods();
  const { food, error, retryLookup } = useBarcodeLookup(gtin);

  if (food) {
    // In g or ml, so that a weighed amount can be typed straight over it.
    const amount = {
      count: getTotalAmount(measureFood(food).amount),
      portion: null,
    };
    return (
      <PortionSheet
        measuredFood={{ food, amount }}
        target={target}
        origin="barcode"
        onAdded={onAdded}
        onClose={onClose}
      />
    );
  }

  function openFoodEditor(): void {
    onClose();
    navigation.navigate('CustomFoodEditor', { target, barcode: gtin });
  }

  const isUnknown = getErrorCode(error) === 'food_not_found';
  const createButton = (
    <Button
      label={t('barcode.createFood')}
      icon="plus"
      variant={isUnknown ? 'primary' : 'tonal'}
      onPress={openFoodEditor}
    />
  );
  return (
    <Sheet
      title={t('barcode.resultTitle', { code: formatBarcode(gtin) })}
      onClose={onClose}
    >
      {error === null && <SkeletonList rowCount={3} />}
      {isUnknown && (
        <EmptyState
          isCompact
          picture="package"
          title={t('barcode.notFound.title')}
          message={t('barcode.notFound.message')}
        >
          {createButton}
          <Button
            label={t('barcode.scanAgain')}
            variant="text"
            onPress={onClose}
          />
        </EmptyState>
      )}
      {error !== null && !isUnknown && (
        <ErrorState isCompact error={error} onRetry={retryLookup}>
          {createButton}
        </ErrorState>
      )}
    </Sheet>
  );
}
