import { isPublished, type PublishedNeed } from '../../../domain/model/events';
import { useLive, type Live } from '../../hooks/useLive';
import { needById } from '../../services/api/events';

/** A need that can have offers. One that is still in a draft counts as missing. */
export function useNeed(needId: string): Live<PublishedNeed | null> {
  const live = useLive(needById(needId));
  return { ...live, data: live.data && (isPublished(live.data) ? live.data : null) };
}
