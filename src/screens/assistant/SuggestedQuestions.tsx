import { useTranslation } from 'react-i18next';
import { isOrganizer, isProvider, type Role } from '../../../domain/roles';
import { Column } from '../../components/Layout';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { Pennants } from '../../components/Pennants';
import { Text } from '../../components/Text';
import { useMe } from '../../hooks/useMe';
import type { TextKey } from '../../i18n';
import type { IconName } from '../../theme/symbols';
import { addTurn } from './conversation';

type Suggestion = [icon: IconName, textKey: TextKey];

const DRAFT_EXAMPLES: Suggestion[] = [
  ['ring', 'assistant.examples.wedding'],
  ['cake-variant-outline', 'assistant.examples.birthday'],
];
const ORGANIZER_QUESTIONS: Suggestion[] = [
  ['calendar-plus', 'assistant.questions.createEvent'],
  ['scale-balance', 'assistant.questions.compareOffers'],
  ['cash-refund', 'assistant.questions.refunds'],
];
const PROVIDER_QUESTIONS: Suggestion[] = [
  ['inbox-outline', 'assistant.questions.matching'],
  ['tag-outline', 'assistant.questions.submitBid'],
  ['cash-multiple', 'assistant.questions.earnings'],
  ['image-multiple-outline', 'assistant.questions.albums'],
];
const SEEKER_QUESTIONS: Suggestion[] = [
  ['party-popper', 'assistant.questions.findEvents'],
  ['heart-outline', 'assistant.questions.markInterest'],
  ['map-marker-radius-outline', 'assistant.questions.searchRadius'],
];

function getQuestions(role: Role): Suggestion[] {
  if (isOrganizer(role)) return ORGANIZER_QUESTIONS;
  return isProvider(role) ? PROVIDER_QUESTIONS : SEEKER_QUESTIONS;
}

/** The empty state of the chat. Tapping a suggestion sends it as a message. */
export function SuggestedQuestions() {
  const { t } = useTranslation();
  const { role } = useMe();
  const renderSuggestion = ([icon, textKey]: Suggestion) => (
    <MenuRow key={textKey} icon={icon} title={t(textKey)} onPress={() => addTurn(t(textKey))} />
  );
  return (
    <>
      <Column centred>
        <Pennants width={120} />
        <Text role="heading" aria-level={2} size="lead" centred>
          {t('assistant.welcome.title')}
        </Text>
        <Text colour="quiet" centred>
          {t(isOrganizer(role) ? 'assistant.welcome.organizerHelp' : 'assistant.welcome.help')}
        </Text>
      </Column>
      {isOrganizer(role) && (
        <MenuGroup caption={t('assistant.welcome.examples')}>
          {DRAFT_EXAMPLES.map(renderSuggestion)}
        </MenuGroup>
      )}
      <MenuGroup caption={t('assistant.welcome.questions')}>
        {getQuestions(role).map(renderSuggestion)}
      </MenuGroup>
    </>
  );
}
