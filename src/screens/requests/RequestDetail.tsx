import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { Loaded, Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/params';
import { BidEditor } from './BidEditor';
import { RequestSummary } from './RequestSummary';
import { EndedBid } from './EndedBid';
import { PendingBid } from './PendingBid';
import { hasUnsentBid } from './useBidForm';
import { useRequest, type OpenedRequest } from './useRequest';
import { useWorkload } from './useWorkload';

export function RequestDetail({ route }: ScreenProps<'RequestDetail'>) {
  const { t } = useTranslation();
  const opened = useRequest(route.params.needId);
  return (
    <Loaded live={opened} gone={{ title: t('requests.gone.title'), help: t('requests.gone.help') }}>
      {({ request, bid }) => (
        <Request key={`${bid?.id}/${bid?.status}`} request={request} bid={bid} />
      )}
    </Loaded>
  );
}

/** One request in whichever state its bid is: being written, pending, ended, or never made. */
function Request({ request, bid }: OpenedRequest) {
  const { t } = useTranslation();
  const { templates, getClash } = useWorkload();
  const [editing, setEditing] = useState(() => hasUnsentBid({ request, bid }));
  const summary = <RequestSummary request={request} clash={getClash(request)} />;

  if (request.open && (editing || !bid))
    return (
      <BidEditor
        request={request}
        bid={bid}
        templates={templates}
        summary={summary}
        onDone={() => setEditing(false)}
      />
    );
  if (bid) {
    const StatedBid = bid.status === 'pending' ? PendingBid : EndedBid;
    return (
      <StatedBid request={request} bid={bid} summary={summary} onEdit={() => setEditing(true)} />
    );
  }
  return (
    <Screen>
      <Notice icon="lock-outline" text={t('requests.detail.closed')} />
      {summary}
    </Screen>
  );
}
