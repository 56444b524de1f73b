import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { useFormat } from '../../hooks/useFormat';
import { useParcels } from '../../hooks/useParcels';
import { keptListing } from '../../services/api/listings';
import { discardParcel, isRefused, retryParcel } from '../../store/outbox';

/** Each change of interest that the server refused, or only those for one event. */
export function RefusedInterests({ eventId }: { eventId?: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  return useParcels('setInterest')
    .filter(parcel => isRefused(parcel) && (!eventId || parcel.input.eventId === eventId))
    .map(parcel => {
      const title = keptListing(parcel.input.eventId)?.title;
      return (
        <Notice
          key={parcel.requestId}
          tone="error"
          title={title ? t('parties.refused.named', { title }) : t('parties.refused.unnamed')}
          text={format.refusal(parcel.refusal!)}
        >
          <Row wrap>
            <Button
              compact
              kind="outlined"
              label={t('common.retry')}
              onPress={() => retryParcel(parcel)}
            />
            <Button
              compact
              kind="outlined"
              label={t('parties.refused.discard')}
              onPress={() => discardParcel(parcel)}
            />
          </Row>
        </Notice>
      );
    });
}
