import * as v from 'valibot';
import { ACTIONS } from '../../../domain/actions';
import { LANGUAGES } from '../../../domain/model/people';
import { en } from '../../../src/i18n/locales/en';
import { es } from '../../../src/i18n/locales/es';
import { analyzeMessage, createReply } from './createReply';
import { TOPICS } from './guidance/topics';
import { REPLY_TEXTS } from './replyTexts';

function sendMessage(message, { language = 'en', ...options } = {}) {
  const defaults = { role: 'owner', currency: 'USD', draft: null };
  const question = analyzeMessage(message, language);
  return createReply({ ...defaults, ...options, message, language, question });
}

function getTopicId(message, role, language = 'en') {
  const { text } = sendMessage(message, { role, language });
  return TOPICS.find(topic => topic[language].answer === text)?.id;
}

describe('questions', () => {
  describe.each(LANGUAGES)('in %s', language => {
    test.each(TOPICS)('the question of $id gets its answer for each of its roles', topic => {
      const topicIds = topic.roles.map(role =>
        getTopicId(topic[language].question, role, language),
      );
      expect(new Set(topicIds)).toEqual(new Set([topic.id]));
    });

    test.each(Object.entries({ en, es }[language].assistant.questions))(
      'the suggested question for %s gets that answer',
      (topicId, question) => {
        const [role] = TOPICS.find(({ id }) => id === topicId).roles;
        expect(getTopicId(question, role, language)).toBe(topicId);
      },
    );
  });

  test.each([
    ['I need to cancle my wedding', 'owner', 'cancelEvent'],
    ['the DJ never showed up', 'owner', 'reportProblem'],
    ['WILL I GET MY MONEY BACK??', 'owner', 'refunds'],
    ['cómo pido un reembolso', 'owner', 'refunds'],
    ['uplod pics of my cakes', 'vendor', 'addPhotos'],
    ['anything fun on tonight?', 'seeker', 'findEvents'],
    ['how do I accept a bid', 'planner', 'acceptOffer'],
    ['was my bid accepted', 'planner', 'bidStatus'],
    ['was my bid accepted', 'vendor', 'bidStatus'],
    ['counter-offer', 'owner', 'counterOffer'],
    ['counter-offer', 'performer', 'answerCounterOffer'],
  ])('%j from a %s is about %s', (message, role, expected) => {
    expect(getTopicId(message, role)).toBe(expected);
  });

  test.each(['what is the weather in Paris', 'book me a flight to Rome', 'qwerty', '🎉'])(
    '%j gets no answer, and topics to choose from',
    message => {
      expect(sendMessage(message)).toEqual({
        text: REPLY_TEXTS.en.unknown,
        suggestions: expect.arrayContaining(['How do I create an event?']),
      });
    },
  );

  test('"help" gets the greeting', () => {
    expect(sendMessage('help').text).toBe(REPLY_TEXTS.en.greeting);
  });

  test("a question about another role's feature says whose feature it is", () => {
    expect(sendMessage('how do I set up payouts').text).toBe(REPLY_TEXTS.en.providersOnly);
  });
});

describe('drafts', () => {
  test.each(['vendor', 'seeker'])('a %s is told who can plan events', role => {
    const { text, draft } = sendMessage('needs for a wedding', { role });
    expect({ text, draft }).toEqual({ text: REPLY_TEXTS.en.organizersOnly });
  });

  test('a block party is an event, not a question about blocking', () => {
    expect(sendMessage('block party').draft.title).toBe('Block party');
  });

  test('a request with no event asks for a description', () => {
    expect(sendMessage('draft a needs list').text).toBe(REPLY_TEXTS.en.describeEvent);
  });

  test('a draft from a repetitive description is valid input for the next message', () => {
    const styles = ['jazz', 'rock', 'salsa', 'swing', 'country', 'blues', 'folk'];
    const message = styles
      .map(
        style =>
          `${style} singer ${style} pianist ${style} trio ${style} choir ${style} guitarist ${style} drummer`,
      )
      .join(' ');
    const { draft } = sendMessage(message);
    expect(v.is(ACTIONS.askAssistant.input, { message: 'no DJ', language: 'en', draft })).toBe(
      true,
    );
  });
});

describe('revisions', () => {
  const { draft } = sendMessage('wedding for 80, $10,000');
  const reviseDraft = message => sendMessage(message, { draft }).draft;

  test('an exclusion removes its need and leaves the others unchanged', () => {
    expect(reviseDraft('remove the DJ').needs).toEqual(
      draft.needs.filter(({ note }) => note !== 'DJ'),
    );
  });

  test("an exclusion keeps the user's own caps, even over the budget", () => {
    const needs = draft.needs.map(need => ({ ...need, budgetCap: 5000_00 }));
    const revised = sendMessage('no DJ', { draft: { ...draft, needs } }).draft;
    expect(revised.needs[0].budgetCap).toBe(5000_00);
  });

  test('an added service gets a share of the same budget', () => {
    const { needs } = reviseDraft('add a magician');
    expect(needs.at(-1)).toMatchObject({ note: 'Magician', budgetCap: expect.any(Number) });
    expect(needs.reduce((sum, { budgetCap }) => sum + budgetCap, 0)).toBe(10_000_00);
  });

  test('a new guest count updates the notes', () => {
    expect(reviseDraft('make it 120 guests').needs[0].note).toBe('Venue for 120 guests');
  });

  test('another event kind starts a new list', () => {
    expect(sendMessage('baby shower', { draft })).toMatchObject({
      isRevision: false,
      draft: { title: 'Baby shower', budget: null },
    });
  });
});
