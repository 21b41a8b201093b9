import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { GAP, PAGE_PADDING, RADII } from '../../constants/layout';
import { useTheme } from '../../context/ThemeContext';
import { useCloseGuard } from '../../hooks/useLeaveGuard';
import { AppText } from '../AppText';
import { FormScrollView } from '../layout/FormScrollView';
import { Touchable } from '../Touchable';
import { Overlay } from './Overlay';
import { ToastHost } from './ToastHost';

type Props = {
  title: string;
  /** Replaces the visible title. */
  header?: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Asks before the user dismisses the sheet. */
  isDirty?: boolean;
  /** For content whose height changes while the user types. */
  isFullHeight?: boolean;
  onClose: () => void;
  children: ReactNode;
};

const ENTRY_OFFSET = 160;
const DISMISS_DISTANCE = 90;
const SLIDE_TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };

/** A bottom sheet, open for as long as it is mounted. */
export function Sheet({
  title,
  header,
  footer,
  isDirty = false,
  isFullHeight,
  onClose,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const dismissSheet = useCloseGuard(isDirty, onClose);
  const offset = useSharedValue(ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));

  useEffect(() => offset.set(withTiming(0, SLIDE_TIMING)), [offset]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onChange(event => offset.set(Math.max(0, event.translationY)))
    .onEnd(event => {
      offset.set(withTiming(0, SLIDE_TIMING));
      if (event.translationY > DISMISS_DISTANCE) {
        scheduleOnRN(dismissSheet);
      }
    });

  return (
    <Overlay label={title} onDismiss={dismissSheet}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + GAP }]}
      >
        <Animated.View
          style={[
            styles.sheet,
            isFullHeight && styles.fullHeight,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom },
            slideStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <Touchable
                aria-label={t('common.close')}
                hitSlop={12}
                onPress={dismissSheet}
                style={styles.handleArea}
              >
                <View
                  style={[styles.handle, { backgroundColor: colors.outline }]}
                />
              </Touchable>
              {header ?? (
                <AppText role="heading" variant="heading" numberOfLines={2}>
                  {title}
                </AppText>
              )}
            </View>
          </GestureDetector>
          <FormScrollView contentContainerStyle={styles.content}>
            {children}
          </FormScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
      <ToastHost position={{ top: insets.top + 8 }} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  header: { paddingHorizontal: PAGE_PADDING, paddingBottom: GAP },
  handleArea: { alignSelf: 'center', padding: 11 },
  handle: { width: 40, height: 4, borderRadius: RADII.pill },
  fullHeight: { flexGrow: 1 },
  content: { gap: GAP, paddingHorizontal: PAGE_PADDING, paddingBottom: GAP },
  footer: {
    gap: 8,
    paddingHorizontal: PAGE_PADDING,
    paddingTop: 4,
    paddingBottom: GAP,
  },
});
