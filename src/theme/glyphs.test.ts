import codePoints from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { mapValues } from 'es-toolkit';
import { GLYPHS } from './glyphs';

test('each glyph has the code point of its name in the installed icon font', () => {
  expect(mapValues(GLYPHS, glyph => glyph.codePointAt(0).toString(16))).toEqual(
    mapValues(GLYPHS, (_, name) => codePoints[name]?.toString(16)),
  );
});
