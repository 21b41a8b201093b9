import type { ReactNode } from 'react';
import { useCloseGuard } from '../../hooks/useLeaveGuard';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { Overlay } from './Overlay';

type Props = {
  title: string;
  headerAction?: ReactNode;
  footer?: ReactNode;
  isScrollable?: boolean;
  /** Asks before the user closes the screen. */
  isDirty?: boolean;
  onClose: () => void;
  children: ReactNode;
};

/** A full screen outside the navigator, for a step that returns its result through a callback. */
export function ModalScreen({
  title,
  headerAction,
  isDirty = false,
  onClose,
  ...screenProps
}: Props): ReactNode {
  const dismissScreen = useCloseGuard(isDirty, onClose);

  return (
    <Overlay label={title} onDismiss={dismissScreen}>
      <Screen
        {...screenProps}
        header={
          <ScreenHeader
            title={title}
            leading="close"
            onLeadingPress={dismissScreen}
          >
            {headerAction}
          </ScreenHeader>
        }
      />
    </Overlay>
  );
}
