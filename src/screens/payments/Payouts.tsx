import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { PayoutAccount } from '../../../domain/model/payments';
import { ActionButton } from '../../components/ActionButton';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { StaleNotice } from '../../components/Waiting';
import { useFormat } from '../../hooks/useFormat';
import { usePalette } from '../../theme/scheme';
import type { Tone } from '../../theme/tokens';
import { MoneyLine } from './MoneyLine';
import { usePayouts } from './usePayouts';

/** The rest are on the gateway's own page. */
const PAYOUTS_SHOWN = 3;

const TONES: Record<PayoutAccount['status'], Tone> = {
  not_set_up: 'warning',
  in_review: 'primary',
  ready: 'success',
};

export function Payouts() {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const { account, openSetup } = usePayouts();
  const title = t('payments.payouts.title');

  if (!account.data) {
    return (
      <Card title={title}>
        <StaleNotice live={account} />
        {account.refusal?.code === 'offline' && (
          <Text size="small" colour="quiet">
            {t('common.notSaved.help')}
          </Text>
        )}
        {!account.refusal && (
          <ActivityIndicator aria-label={t('common.loading')} color={palette.primary} />
        )}
      </Card>
    );
  }

  const { status, payouts } = account.data;
  const isNew = status === 'not_set_up';
  const aside = (
    <Row gap="none">
      {!account.refusal && (
        <IconButton
          icon="refresh"
          colour="primary"
          label={t('payments.checkAgain')}
          onPress={account.retry}
        />
      )}
      <Pill label={t(`payments.payouts.account.${status}`)} tone={TONES[status]} />
    </Row>
  );
  return (
    <Card title={title} aside={aside}>
      <StaleNotice live={account} />
      {(status !== 'ready' || payouts.length === 0) && (
        <Text size="small" colour="quiet">
          {t(`payments.payouts.help.${status}`)}
        </Text>
      )}
      {payouts.slice(0, PAYOUTS_SHOWN).map(payout => (
        <MoneyLine
          key={payout.id}
          label={format.instant(payout.sentAt, 'day')}
          money={payout}
          state={payout.status}
        />
      ))}
      <ActionButton
        action={openSetup}
        kind={isNew ? 'filled' : 'outlined'}
        icon="open-in-new"
        label={isNew ? t('payments.payouts.setUp') : t('payments.payouts.manage')}
      />
    </Card>
  );
}
