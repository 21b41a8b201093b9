import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDependencies } from '../../context/AppContext';
import type { HealthConnectAvailability } from '../../types/healthConnect.type';

/** Checks again on resume, because the user may return from installing Health Connect. */
export function useHealthAvailability(): UseQueryResult<HealthConnectAvailability> {
  const { healthConnect, subscribeToResume } = useDependencies();
  const query = useQuery({
    queryKey: ['healthConnectAvailability'],
    queryFn: () => healthConnect.getAvailability(),
  });
  const { refetch } = query;

  useEffect(
    () => subscribeToResume(() => void refetch()),
    [refetch, subscribeToResume],
  );

  return query;
}
