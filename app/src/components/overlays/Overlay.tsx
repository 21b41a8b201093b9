import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../../context/ThemeContext';

type Props = {
  label: string;
  /** Called for the back gesture and for a tap outside the content. */
  onDismiss: () => void;
  children: ReactNode;
};

export function Overlay({ label, onDismiss, children }: Props): ReactNode {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();

  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onDismiss}
    >
      <GestureHandlerRootView
        style={[styles.root, { backgroundColor: colors.scrim }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, justifyContent: 'center' },
});
