import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonVariant } from '../Button';

type Props = { variant: ButtonVariant; onPress: () => void };

export function SearchInsteadButton(props: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Button {...props} label={t('logFood.searchInstead')} icon="magnify" />
  );
}
