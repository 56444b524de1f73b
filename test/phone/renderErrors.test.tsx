import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScreenErrorBoundary } from '../../src/components/ScreenErrorBoundary';
import { Text } from '../../src/components/Text';
import { speak } from '../../src/i18n';

test('a screen that fails to render offers a retry', () => {
  speak('en');
  // React logs each error that a boundary catches.
  console.error.mockImplementation(() => {});
  const FailingScreen = jest.fn(() => {
    throw new Error('Render failed');
  });
  render(
    <ScreenErrorBoundary>
      <FailingScreen />
    </ScreenErrorBoundary>,
  );

  FailingScreen.mockImplementation(() => <Text>Recovered</Text>);
  fireEvent.press(screen.getByText('Try again'));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
