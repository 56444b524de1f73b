import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Money } from '../../../domain/money';
import { Column, Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import type { Tone } from '../../theme/tokens';

const TONES = {
  later: 'quiet',
  unpaid: 'warning',
  on_hold: 'quiet',
  pending: 'warning',
  succeeded: 'success',
  failed: 'error',
  refund_held: 'warning',
  refund_pending: 'warning',
  refunded: 'secondary',
  on_its_way: 'primary',
  arrived: 'success',
} satisfies Record<string, Tone>;

interface Props {
  label: string;
  money: Money;
  state: keyof typeof TONES;
  note?: string;
}

/** An amount, what it is for and how it stands. */
export function MoneyLine({ label, money, state, note }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Column gap="xs">
      <Row spread>
        <Column gap="none" style={styles.figure}>
          <Text size="small" colour="quiet">
            {label}
          </Text>
          <Text size="heading">{format.money(money.amount, money.currency)}</Text>
        </Column>
        <Pill label={t(`payments.states.${state}`)} tone={TONES[state]} />
      </Row>
      {note ? (
        <Text size="small" colour="quiet">
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({ figure: { maxWidth: '100%' } });
