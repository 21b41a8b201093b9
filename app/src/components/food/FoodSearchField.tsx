import { MAX_FOOD_QUERY_LENGTH } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../forms/TextField';
import { IconButton } from '../IconButton';

type Props = Pick<TextFieldProps, 'autoFocus' | 'placeholder'> & {
  query: string;
  onChangeQuery: (query: string) => void;
};

export function FoodSearchField({
  query,
  onChangeQuery,
  ...fieldProps
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('logFood.search.label')}
      placeholder={t('logFood.search.label')}
      {...fieldProps}
      isLabelHidden
      icon="magnify"
      value={query}
      maxLength={MAX_FOOD_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      onChangeText={onChangeQuery}
      trailing={
        query !== '' && (
          <IconButton
            icon="close-circle"
            variant="plain"
            size={28}
            label={t('logFood.search.clear')}
            onPress={() => onChangeQuery('')}
          />
        )
      }
    />
  );
}
