import { t } from 'i18next';
import { TOPIC_OF } from '../../../domain/model/notifications';
import { LANGUAGES } from '../../../domain/model/people';
import { speak } from '../../i18n';
import { sentenceOf } from './wording';

const format = { t, name: person => person.displayName, money: () => '$200.00' };
const say = (type, displayName = 'Olive Hart') =>
  sentenceOf({ type, person: { displayName }, money: {}, count: 1 }, format);

test.each(LANGUAGES)('every kind of notification has its own whole sentence in %s', language => {
  speak(language);
  const sentences = Object.keys(TOPIC_OF).map(type => say(type));
  expect(sentences.filter(sentence => /[{}_]|^notifications/.test(sentence))).toEqual([]);
  expect(new Set(sentences).size).toBe(sentences.length);
});

test.each(['{{amount}}', '$t(common.retry)', '$& <b>Gala</b>'])(
  'the name %s stays as typed',
  name => {
    speak('en');
    expect(say('new_bid', name)).toBe(`${name} bid $200.00`);
  },
);
