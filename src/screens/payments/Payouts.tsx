import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { PayoutAccount } from '../../../domain/model/payments';
import { ActionButton } from '../../components/ActionButton';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { StaleNotice } from '../../components/Waiting';
import type { Action } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { usePalette } from '../../theme/scheme';
import { TOUCH_TARGET, type Tone } from '../../theme/tokens';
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
  const palette = usePalette();
  const { account, openSetup, checking, checkAgain } = usePayouts();
  const { data, refusal } = account;

  const aside = (
    <Row gap="none">
      {checking ? (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={palette.primary}
          style={styles.spinner}
        />
      ) : (
        !refusal && (
          <IconButton
            icon="refresh"
            colour="primary"
            label={t('payments.checkAgain')}
            onPress={checkAgain}
          />
        )
      )}
      {data && (
        <Pill label={t(`payments.payouts.account.${data.status}`)} tone={TONES[data.status]} />
      )}
    </Row>
  );

  return (
    <Card title={t('payments.payouts.title')} aside={aside}>
      <StaleNotice live={account} />
      {data && <Report account={data} openSetup={openSetup} />}
      {!data && refusal?.code === 'offline' && (
        <Text size="small" colour="quiet">
          {t('common.notSaved.help')}
        </Text>
      )}
    </Card>
  );
}

function Report({
  account: { status, payouts },
  openSetup,
}: {
  account: PayoutAccount;
  openSetup: Action;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const isNew = status === 'not_set_up';
  return (
    <>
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
    </>
  );
}

const styles = StyleSheet.create({ spinner: { width: TOUCH_TARGET, height: TOUCH_TARGET } });
