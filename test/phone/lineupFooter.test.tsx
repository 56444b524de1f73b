import { NavigationContext } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { speak } from '../../src/i18n';
import { LineupFooter } from '../../src/screens/offers/lineup/LineupFooter';
import { Themed } from '../../src/theme/Themed';

const navigation = { isFocused: () => true, addListener: () => jest.fn() };

/** Renders the footer for one $1,000 offer in a 320 by 640 window. */
function renderFooter({ fontScale, budget = null }) {
  Dimensions.set({ window: { width: 320, height: 640, scale: 2, fontScale } });
  const lineup = { picks: [{ price: 1000_00, currency: 'USD' }], booked: [], setback: null };
  render(
    <NavigationContext value={navigation}>
      <Themed>
        <LineupFooter
          hasOffers
          event={{ budget, currency: 'USD' }}
          lineup={lineup}
          onBook={jest.fn()}
        />
      </Themed>
    </NavigationContext>,
  );
}

beforeAll(() => speak('en'));

test('at font scale 1 the cost breakdown is pinned', () => {
  renderFooter({ fontScale: 1 });
  expect(screen.getByText('New deposits')).toBeOnTheScreen();
});

test('at font scale 2 the cost breakdown shows only after a press on the total', () => {
  renderFooter({ fontScale: 2 });
  expect(screen.queryByText('New deposits')).toBeNull();

  fireEvent.press(screen.getByText('Total: $1,000.00'));

  expect(screen.getByText('New deposits')).toBeOnTheScreen();
});

test('at font scale 2 an exceeded budget stays visible', () => {
  renderFooter({ fontScale: 2, budget: 900_00 });
  expect(screen.getByText('Over budget')).toBeOnTheScreen();
});
