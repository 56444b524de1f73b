import type { AssistantReply, NeedsDraft } from '../../../domain/model/assistant';
import type { Language } from '../../../domain/model/people';
import { askAssistant } from '../../services/api/assistant';
import { newId } from '../../services/api/call';
import { forget, recall, remember, useRemembered } from '../../store/remembered';

/** A user's message and the assistant's reply, which is missing until it arrives. */
export interface Turn {
  id: string;
  message: string;
  reply?: AssistantReply;
}

const STORAGE_KEY = 'assistant/turns';
const MAX_TURNS = 30;
const NO_TURNS: Turn[] = [];

const getTurns = () => recall<Turn[]>(STORAGE_KEY) ?? NO_TURNS;
const setTurns = (turns: Turn[]) => remember(STORAGE_KEY, turns);

/** The conversation, oldest turn first. It is stored on the device only. */
export const useTurns = () => useRemembered(getTurns);

const findLatestDraftTurn = () =>
  getTurns()
    .filter(({ reply }) => reply?.draft)
    .at(-1);

/** Appends a turn. Past `MAX_TURNS` the oldest are dropped, except the one with the latest draft. */
export function addTurn(message: string): void {
  const turns = [...getTurns(), { id: newId(), message }];
  const draftTurn = findLatestDraftTurn();
  setTurns(turns.filter((turn, index) => index >= turns.length - MAX_TURNS || turn === draftTurn));
}

export const removeTurn = (turnId: string) =>
  setTurns(getTurns().filter(({ id }) => id !== turnId));

export const clearTurns = () => forget(STORAGE_KEY);

function setReply(turnId: string, reply: AssistantReply): void {
  setTurns(getTurns().map(turn => (turn.id === turnId ? { ...turn, reply } : turn)));
}

export function setDraft(turnId: string, draft: NeedsDraft | undefined): void {
  const reply = getTurns().find(({ id }) => id === turnId)?.reply;
  if (reply) setReply(turnId, { ...reply, draft });
}

/** Requests and stores the reply to `turn`. A revised draft moves from its earlier turn to this one. */
export async function requestReply(
  { id, message }: Turn,
  language: Language,
): Promise<AssistantReply> {
  const draftTurn = findLatestDraftTurn();
  const reply = await askAssistant({ message, language, draft: draftTurn?.reply?.draft ?? null });
  // A draft that was edited during the request is kept, because the revision lacks that edit.
  if (reply.isRevision && draftTurn && draftTurn === findLatestDraftTurn())
    setDraft(draftTurn.id, undefined);
  setReply(id, reply);
  return reply;
}
