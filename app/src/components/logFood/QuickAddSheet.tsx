import { roundNutrients } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddEntries } from '../../hooks/diary/useAddEntries';
import type { LogTarget } from '../../types/routes/main.type';
import { NutrientsFormSheet } from '../nutrition/NutrientsFormSheet';

type Props = { target: LogTarget; onClose: () => void };

export function QuickAddSheet({ target, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const addEntries = useAddEntries();
  return (
    <NutrientsFormSheet
      title={t('logFood.methods.quickAdd')}
      submitLabel={t('diary.addToMeal', {
        meal: t(`diary.mealsInSentence.${target.meal}`),
      })}
      amount={null}
      onSubmit={values =>
        addEntries([
          {
            ...target,
            ...roundNutrients(values),
            name: values.name,
            origin: 'manual',
          },
        ])
      }
      onClose={onClose}
    />
  );
}
