import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, View } from 'react-native';
import { TextBox } from '../../src/components/form/TextField';
import { FormScrollView } from '../../src/components/FormScrollView';
import { Themed } from '../../src/theme/Themed';

const createRectGetter = (top, bottom) => () => ({ top, bottom });

/** Focuses a field that ends at `fieldBottom`, in a viewport from 100 to 400 that is scrolled by 50. */
function showKeyboard(fieldBottom) {
  render(
    <Themed>
      <FormScrollView>
        <TextBox label="Terms" multiline value="" onChange={jest.fn()} />
      </FormScrollView>
    </Themed>,
  );
  const { instance: scrollView, props } = screen.UNSAFE_getByType(ScrollView);
  const field = screen.UNSAFE_getByType(TextBox).findByType(View).instance;
  scrollView.getNativeScrollRef = () => ({ getBoundingClientRect: createRectGetter(100, 400) });
  scrollView.scrollTo = jest.fn();
  props.onScroll({ nativeEvent: { contentOffset: { y: 50 } } });
  field.getBoundingClientRect = createRectGetter(fieldBottom - 90, fieldBottom);

  fireEvent(screen.getByLabelText('Terms'), 'focus');
  act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));
  return scrollView;
}

afterEach(async () => {
  DeviceEventEmitter.emit('keyboardDidHide', {});
  await cleanupAsync();
});

test('a field that the keyboard hides scrolls to 12 points above the end of the viewport', () => {
  expect(showKeyboard(600).scrollTo).toHaveBeenCalledWith({ y: 50 + 200 + 12 });
});

test('a field that stays visible does not scroll', () => {
  expect(showKeyboard(300).scrollTo).not.toHaveBeenCalled();
});
