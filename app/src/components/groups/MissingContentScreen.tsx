import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { EmptyState } from '../states/EmptyState';
import { QueryFallback } from './QueryStates';

type Props = { subject: 'group' | 'challenge'; query: UseQueryResult };

/** For a screen whose `subject` is not in the list that `query` returns, or not yet. */
export function MissingContentScreen({ subject, query }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader />}>
      {query.isSuccess ? (
        <EmptyState
          picture={subject === 'group' ? 'wave' : 'trophy'}
          title={t(`groups.missing.${subject}.title`)}
          message={t(`groups.missing.${subject}.message`)}
        >
          <Button
            label={t('groups.missing.goBack')}
            onPress={navigation.goBack}
          />
        </EmptyState>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
