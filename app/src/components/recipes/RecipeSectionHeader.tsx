import { MAX_INGREDIENT_COUNT, MAX_STEP_COUNT } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { ListCard } from '../layout/ListCard';
import { ListRow } from '../layout/ListRow';
import { SectionHeader } from '../layout/SectionHeader';
import { Tile } from '../Picture';

const SECTIONS = {
  ingredients: { picture: 'carrot', maxItemCount: MAX_INGREDIENT_COUNT },
  steps: { picture: 'clipboard', maxItemCount: MAX_STEP_COUNT },
} as const;

type Props = {
  section: keyof typeof SECTIONS;
  itemCount: number;
  onAdd: () => void;
};

/** The title and Add button of a list in the editor, and its empty state. */
export function RecipeSectionHeader({
  section,
  itemCount,
  onAdd,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { picture, maxItemCount } = SECTIONS[section];

  return (
    <>
      <SectionHeader title={t(`recipes.${section}.title`)}>
        <Button
          label={t('common.add')}
          accessibilityLabel={t(`recipes.${section}.add`)}
          variant="text"
          isCompact
          isDisabled={itemCount >= maxItemCount}
          onPress={onAdd}
        />
      </SectionHeader>
      {itemCount === 0 && (
        <ListCard>
          <ListRow
            leading={<Tile picture={picture} />}
            title={t(`recipes.${section}.emptyTitle`)}
            subtitle={t(`recipes.${section}.emptyMessage`)}
            onPress={onAdd}
          />
        </ListCard>
      )}
    </>
  );
}
