import type { DraftItem, Food } from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FoodPickerSheet } from '../food/FoodPickerSheet';
import { Chip } from '../forms/Chip';
import { Row } from '../layout/Stack';

type Props = { item: DraftItem; onSelect: (food: Food) => void };

/** Swaps an item for one of its alternatives, or for any food from search. */
export function CandidateChips({ item, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Row isWrapping>
      {item.candidates.map(candidate => (
        <Chip
          key={candidate.name}
          label={candidate.name}
          isSelected={candidate.name === item.food.name}
          onPress={() => onSelect(candidate)}
        />
      ))}
      <Chip
        role="button"
        label={t('photoScan.review.other')}
        accessibilityLabel={t('photoScan.review.otherFor', {
          name: item.food.name,
        })}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <FoodPickerSheet
          title={t('photoScan.review.chooseFood')}
          onSelect={onSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Row>
  );
}
