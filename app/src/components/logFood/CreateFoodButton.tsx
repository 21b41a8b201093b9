import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LogTarget } from '../../types/routes/main.type';
import { Button } from '../Button';

type Props = { target: LogTarget; name?: string };

export function CreateFoodButton({ target, name }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('customFoods.create')}
      icon="plus"
      variant="tonal"
      onPress={() => navigation.navigate('CustomFoodEditor', { target, name })}
    />
  );
}
