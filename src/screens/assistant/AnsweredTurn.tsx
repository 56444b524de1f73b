import { memo } from 'react';
import type { AssistantReply } from '../../../domain/model/assistant';
import { Chip } from '../../components/Chips';
import { Row } from '../../components/Layout';
import { Bubble } from '../chat/Bubble';
import { addTurn, type Turn } from './conversation';
import { DraftCard } from './DraftCard';
import { ScreenLink } from './ScreenLink';

interface Props {
  turn: Turn;
  reply: AssistantReply;
  /** Only the latest turn shows its suggestions. */
  isLatest: boolean;
}

export const AnsweredTurn = memo(function AnsweredTurn({ turn, reply, isLatest }: Props) {
  const { text, screen, draft, suggestions = [] } = reply;
  return (
    <>
      <Bubble look="mine" text={turn.message} />
      <Bubble look="theirs" text={text} />
      {screen && <ScreenLink screen={screen} />}
      {draft && <DraftCard turnId={turn.id} draft={draft} />}
      {isLatest && suggestions.length > 0 && (
        <Row wrap gap="xs">
          {suggestions.map(question => (
            <Chip key={question} label={question} onPress={() => addTurn(question)} />
          ))}
        </Row>
      )}
    </>
  );
});
