import { useMemo, useRef } from 'react';
import { usePaged } from '../../hooks/usePaged';
import { useParcels } from '../../hooks/useParcels';
import { deviceTimeZone } from '../../i18n/locale';
import { messagesOn } from '../../services/api/threads';
import { isRefused, type Parcel } from '../../store/outbox';
import { linesOf } from './lines';

export function useTranscript(bidId: string) {
  const list = usePaged(messagesOn(bidId));
  const parcels = useParcels('sendMessage');
  const messages = list.data;
  const shown = useRef({ messages, queued: new Map<string, Parcel<'sendMessage'>>() });

  const lines = useMemo(() => {
    // The outbox can let go of a message just before the listener reports it. Keeping it until the
    // next report stops it blinking out. A refused one leaves the outbox only by being discarded.
    const kept = shown.current.messages === messages ? [...shown.current.queued] : [];
    const queued = new Map(
      kept.filter(([, parcel]) => !isRefused(parcel) || parcels.includes(parcel)),
    );
    for (const parcel of parcels)
      if (parcel.input.bidId === bidId) queued.set(parcel.requestId, parcel);
    shown.current = { messages, queued };
    return linesOf(messages ?? [], [...queued.values()], deviceTimeZone);
  }, [bidId, messages, parcels]);

  return { list, lines };
}
