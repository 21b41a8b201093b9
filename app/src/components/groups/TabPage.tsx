import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GAP, PAGE_PADDING } from '../../constants/layout';
import { useSyncRefreshControl } from '../../hooks/useSyncRefreshControl';

/** The scrolling content below the group screen's tabs. */
export function TabPage({ children }: PropsWithChildren): ReactNode {
  const refreshControl = useSyncRefreshControl();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: GAP,
    paddingHorizontal: PAGE_PADDING,
    paddingBottom: PAGE_PADDING,
  },
});
