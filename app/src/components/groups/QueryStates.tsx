import type { UseQueryResult } from '@tanstack/react-query';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GAP, RADII } from '../../constants/layout';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorCode } from '../../services/apiClient';
import { Card } from '../Card';
import { Column, Row } from '../layout/Stack';
import { ErrorState } from '../states/ErrorState';
import { Notice } from '../states/Notice';
import { Skeleton } from '../states/Skeleton';

type Props = {
  query: Pick<UseQueryResult, 'data' | 'error' | 'isRefetchError' | 'refetch'>;
};

/** Replaces a list of cards while `query` has no data: skeleton cards, or the error. */
export function QueryFallback({ query }: Props): ReactNode {
  const { t } = useTranslation();
  if (query.error) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      gap={GAP}
    >
      {range(3).map(index => (
        <Card key={index}>
          <Column gap={14}>
            <Row gap={10}>
              <Skeleton width={40} height={40} radius={RADII.pill} />
              <Column flex={1} gap={8}>
                <Skeleton width="45%" height={12} />
                <Skeleton width="30%" height={9} />
              </Column>
            </Row>
            <Skeleton width="75%" height={12} />
            <Skeleton width="40%" height={28} radius={RADII.pill} />
          </Column>
        </Card>
      ))}
    </Column>
  );
}

/** Shown above cached data that cannot be refreshed. */
export function StaleDataNotice({ query }: Props): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (query.data === undefined || (isOnline && !query.isRefetchError)) {
    return null;
  }
  const isUnreachable = !isOnline || getErrorCode(query.error) === 'offline';
  return (
    <Notice
      tone="neutral"
      icon="cloud-off-outline"
      title={t(isUnreachable ? 'common.offline.title' : 'groups.stale.title')}
      message={t('groups.stale.message')}
      action={
        isOnline
          ? { label: t('common.tryAgain'), onPress: query.refetch }
          : undefined
      }
    />
  );
}
