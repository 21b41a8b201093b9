import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Screen } from '../layout/Screen';
import { EmptyState } from '../states/EmptyState';

/** For a record that another phone changed while it was open here. Stays blank during the closing animation. */
export function MissingRecordScreen({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  return (
    <Screen>
      {isFocused && (
        <EmptyState
          picture="phone"
          title={title}
          message={t('workouts.changedElsewhere')}
        >
          <Button label={t('common.back')} onPress={navigation.goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
