import { useTranslation } from 'react-i18next';
import { bookingSummary } from '../../../domain/bookingSummary';
import type { Engagement } from '../../../domain/model/engagements';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { RefusalNotice } from '../../components/Notice';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import { exportCalendar } from '../../services/api/payments';
import { useShareFile } from './useShareFile';

export function ShareBooking({ engagement }: { engagement: Engagement }) {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const { device } = useServices();
  const { title } = engagement.event;
  const isCancelled = engagement.status === 'cancelled';
  const summary = useAction(() =>
    device.share({ title, message: bookingSummary(engagement, { t, locale }) }),
  );
  const calendar = useShareFile(title, () => exportCalendar({ engagementId: engagement.id }));

  return (
    <Column>
      <RefusalNotice refusal={summary.refusal} onRetry={summary.run} />
      <RefusalNotice refusal={calendar.refusal} onRetry={calendar.run} />
      <Row wrap>
        <Button
          compact
          kind="outlined"
          icon="share-variant-outline"
          label={t('payments.share.summary')}
          busy={summary.busy}
          onPress={summary.run}
        />
        <Button
          compact
          needsConnection
          kind="outlined"
          icon={isCancelled ? 'calendar-remove-outline' : 'calendar-plus'}
          label={t(isCancelled ? 'payments.share.updateCalendar' : 'payments.share.calendar')}
          busy={calendar.busy}
          onPress={calendar.run}
        />
      </Row>
    </Column>
  );
}
