import { useTranslation } from 'react-i18next';
import { useOnline } from '../../store/network';
import { discardParcel, isRefused, retryParcel, type Parcel } from '../../store/outbox';
import { Bubble } from './Bubble';
import { FailedMessage } from './FailedMessage';

/** A message that is still in the outbox: on its way, waiting for a connection, or failed. */
export function UnsentMessage({ parcel }: { parcel: Parcel<'sendMessage'> }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { input, refusal } = parcel;
  const refused = isRefused(parcel);
  if (!refusal || !(refused || online)) {
    const note = t(online ? 'chat.unsent.sending' : 'chat.unsent.waiting');
    return <Bubble look="mine" text={input.text} note={note} />;
  }
  // Only a refused message can be discarded: after a timeout it may already have been delivered.
  const onDiscard = refused ? () => discardParcel(parcel) : undefined;
  return (
    <FailedMessage
      text={input.text}
      refusal={refusal}
      onRetry={() => retryParcel(parcel)}
      onDiscard={onDiscard}
    />
  );
}
