import { fireEvent, render, screen } from '@testing-library/react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { AppTextInput } from './AppTextInput';

function renderFocusedInput(props) {
  render(<AppTextInput aria-label="Amount" {...props} />);
  fireEvent(screen.getByLabelText('Amount'), 'focus');
}

beforeEach(() => jest.clearAllMocks());

it('requests the keyboard again after an automatic focus', () => {
  renderFocusedInput({ autoFocus: true });

  jest.runOnlyPendingTimers();

  expect(KeyboardController.setFocusTo).toHaveBeenCalledWith('current');
});

it('does not request the keyboard after a tap', () => {
  renderFocusedInput();

  jest.runOnlyPendingTimers();

  expect(KeyboardController.setFocusTo).not.toHaveBeenCalled();
});

it('does not request the keyboard once it is unmounted', () => {
  renderFocusedInput({ autoFocus: true });

  screen.unmount();
  jest.runOnlyPendingTimers();

  expect(KeyboardController.setFocusTo).not.toHaveBeenCalled();
});
