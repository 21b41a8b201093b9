import { render, screen } from '@testing-library/react-native';
import { FieldError } from './FieldError';

it('is a live region on Android', () => {
  render(<FieldError message="Enter 25–350 kg" />);

  expect(screen.getByRole('alert')).toHaveProp(
    'accessibilityLiveRegion',
    'polite',
  );
});
