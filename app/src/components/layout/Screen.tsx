import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useContext } from 'react';
import {
  type ScrollViewProps,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, PAGE_PADDING } from '../../constants/layout';
import { useTheme } from '../../context/ThemeContext';
import { ToastHost } from '../overlays/ToastHost';
import { FormScrollView } from './FormScrollView';

type Props = {
  children: ReactNode;
  header?: ReactNode;
  /** Fills the whole screen behind everything else. */
  backdrop?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** Draws the footer as a bar with its own background. */
  hasFooterBar?: boolean;
  /** Set on the first screen of a tab, where the tab bar covers the bottom edge. */
  hasTabBar?: boolean;
  /** Set to false when the child scrolls by itself; it then gets no padding. */
  isScrollable?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
};

export function Screen({
  children,
  header,
  backdrop,
  footer,
  hasFooterBar,
  hasTabBar,
  isScrollable = true,
  refreshControl,
}: Props): ReactNode {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const bottomInset = hasTabBar ? tabBarHeight : insets.bottom;

  return (
    <KeyboardAvoidingView
      enabled={isFocused}
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {isFocused && (
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      )}
      {backdrop ? (
        <View style={StyleSheet.absoluteFill}>{backdrop}</View>
      ) : null}
      {header}
      <View style={styles.fill}>
        {isScrollable ? (
          <FormScrollView
            showsVerticalScrollIndicator={false}
            refreshControl={refreshControl}
            contentContainerStyle={[
              styles.content,
              hasTabBar && styles.contentAboveTabBar,
            ]}
          >
            {children}
          </FormScrollView>
        ) : (
          children
        )}
        {isFocused && <ToastHost position={{ bottom: hasTabBar ? 24 : 8 }} />}
      </View>
      <View
        style={[
          { paddingBottom: bottomInset },
          hasFooterBar && footer
            ? [
                styles.footerBar,
                { backgroundColor: colors.surface, borderColor: colors.border },
              ]
            : null,
        ]}
      >
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: GAP,
    paddingHorizontal: PAGE_PADDING,
    paddingTop: 4,
    paddingBottom: PAGE_PADDING,
  },
  contentAboveTabBar: { paddingBottom: 32 },
  footer: { gap: 8, paddingHorizontal: PAGE_PADDING, paddingVertical: GAP },
  footerBar: { borderTopWidth: 1 },
});
