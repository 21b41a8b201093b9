import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GAP } from '../../constants/layout';
import type { FoodSearchState } from '../../hooks/foods/useFoodSearch';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Column } from '../layout/Stack';
import { EmptyState } from '../states/EmptyState';
import { Notice } from '../states/Notice';
import { SkeletonList } from '../states/Skeleton';

type Props = {
  search: FoodSearchState;
  /** The action for a food that the search does not find. */
  children?: ReactNode;
};

/** What follows the rows of a food search. */
export function FoodSearchStatus({
  search: { foods, status, retrySearch },
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (status === 'loading') {
    return <SkeletonList rowCount={foods.length > 0 ? 2 : 5} />;
  }

  const retryAction = isOnline
    ? { label: t('common.tryAgain'), onPress: retrySearch }
    : undefined;
  return (
    <Column gap={GAP}>
      {status === 'offline' && (
        <Notice
          tone="neutral"
          icon="cloud-off-outline"
          message={t('logFood.search.offline')}
          action={retryAction}
        />
      )}
      {status === 'failed' && (
        <Notice message={t('logFood.search.failed')} action={retryAction} />
      )}
      {foods.length > 0 ? (
        children
      ) : (
        <EmptyState
          isCompact
          picture="magnifier"
          title={t('logFood.search.empty.title')}
          message={t('logFood.search.empty.message')}
        >
          {children}
        </EmptyState>
      )}
    </Column>
  );
}
