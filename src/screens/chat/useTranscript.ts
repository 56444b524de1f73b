import { useMemo } from 'react';
import { usePaged } from '../../hooks/usePaged';
import { useUnreportedParcels } from '../../hooks/useParcels';
import { getDeviceTimeZone } from '../../i18n/locale';
import { messagesOn } from '../../services/api/threads';
import { linesOf } from './lines';

export function useTranscript(bidId: string) {
  const list = usePaged(messagesOn(bidId));
  const messages = list.data;
  const parcels = useUnreportedParcels('sendMessage', messages);

  const lines = useMemo(() => {
    const threadParcels = parcels.filter(({ input }) => input.bidId === bidId);
    return linesOf(messages ?? [], threadParcels, getDeviceTimeZone());
  }, [bidId, messages, parcels]);

  return { list, lines };
}
