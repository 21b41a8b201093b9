import { fireEvent, render, screen } from '@testing-library/react-native';
import { findNodeHandle, ScrollView } from 'react-native';
import { useReanimatedFocusedInput } from 'react-native-keyboard-controller';
import { FormScrollView } from './FormScrollView';

/** Renders a form whose focused input spans 500–548 of the content, and returns its `scrollTo`. */
function renderForm(inputOverrides = {}) {
  const input = { get: jest.fn() };
  useReanimatedFocusedInput.mockReturnValue({ input });
  render(<FormScrollView />);
  const scrollView = screen.UNSAFE_getByType(ScrollView).instance;
  input.get.mockReturnValue({
    parentScrollViewTarget: findNodeHandle(scrollView),
    layout: { contentY: 500, height: 48 },
    ...inputOverrides,
  });
  return scrollView.scrollTo;
}

function resizeViewport(height) {
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height } } });
}

beforeEach(() => jest.clearAllMocks());

it('scrolls to a focused input that the keyboard covers', () => {
  const scrollTo = renderForm();

  resizeViewport(300);

  expect(scrollTo).toHaveBeenCalledWith({ y: 284, animated: false });
});

it('keeps its offset while the focused input is visible', () => {
  const scrollTo = renderForm();
  fireEvent.scroll(screen.root, { nativeEvent: { contentOffset: { y: 400 } } });

  resizeViewport(300);

  expect(scrollTo).not.toHaveBeenCalled();
});

it('ignores a focused input of another scroll view', () => {
  const scrollTo = renderForm({ parentScrollViewTarget: 42 });

  resizeViewport(300);

  expect(scrollTo).not.toHaveBeenCalled();
});
