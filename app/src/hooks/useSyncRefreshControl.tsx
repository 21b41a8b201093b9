import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useUser } from '../context/SessionContext';
import { useTheme } from '../context/ThemeContext';

/** Pull to sync, for a scroll view's `refreshControl`. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const { syncEngine } = useUser();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await syncEngine.syncNow();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
