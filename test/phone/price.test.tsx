import { render, screen } from '@testing-library/react-native';
import { Price } from '../../src/components/Price';
import { LanguageContext } from '../../src/hooks/useLanguage';

jest.mock('../../src/i18n/locale', () => ({
  ...jest.requireActual('../../src/i18n/locale'),
  getLocale: language => ({ en: 'en-US', es: 'es-CR' })[language],
}));

function renderPriceText(language) {
  render(
    <LanguageContext value={language}>
      <Price amount={123_456_789_00} currency="COP" />
    </LanguageContext>,
  );
  return screen.toJSON().children.join('');
}

test('a price can wrap between its currency code and its number', () => {
  expect(renderPriceText('en')).toBe('COP 123,456,789.00');
});

test('a price cannot wrap at the spaces that group its digits', () => {
  expect(renderPriceText('es')).toBe('COP 123\u00A0456\u00A0789,00');
});
