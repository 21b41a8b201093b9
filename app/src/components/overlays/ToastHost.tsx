import { type ReactNode, useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { darkCardColors } from '../../constants/colors';
import { FLOATING_SHADOW, PAGE_PADDING, RADII } from '../../constants/layout';
import { useToast, useToastState } from '../../context/ToastContext';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { DarkCard } from '../Card';

type Props = { position: { top: number } | { bottom: number } };

/** Each screen and sheet has a host, because a sheet is a window of its own that covers the screen's. */
export function ToastHost({ position }: Props): ReactNode {
  const hostId = useId();
  const showToast = useToast();
  const { toast, hostIds, setHostIds } = useToastState();

  useEffect(() => {
    setHostIds(ids => [...ids, hostId]);
    return () => setHostIds(ids => ids.filter(id => id !== hostId));
  }, [hostId, setHostIds]);

  function handleActionPress(): void {
    showToast(null);
    toast?.action?.onPress();
  }

  return (
    <View aria-live="polite" style={[styles.host, position]}>
      {toast && hostIds.at(-1) === hostId && (
        <DarkCard style={styles.toast}>
          <AppText
            role="status"
            variant="small"
            numberOfLines={3}
            style={styles.message}
          >
            {toast.message}
          </AppText>
          {toast.action && (
            <Button
              label={toast.action.label}
              variant="text"
              isCompact
              onPress={handleActionPress}
            />
          )}
        </DarkCard>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: PAGE_PADDING,
    right: PAGE_PADDING,
    pointerEvents: 'box-none',
  },
  toast: {
    minHeight: 52,
    paddingVertical: 5,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: RADII.field,
    borderColor: darkCardColors.outline,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1 },
});
