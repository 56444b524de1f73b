import { useFormat } from '../hooks/useFormat';
import { Text } from './Text';

/** A no-break space beside the currency. One between two digits is a group separator. */
const CURRENCY_SPACE = /(?<!\d)\u00A0|\u00A0(?!\d)/g;

interface Props {
  /** In minor units. */
  amount: number;
  currency: string;
  centred?: boolean;
}

/** The main amount of a card or screen. If it is too wide, it wraps between currency and number. */
export function Price({ amount, currency, centred }: Props) {
  const format = useFormat();
  return (
    <Text size="display" centred={centred}>
      {format.money(amount, currency).replace(CURRENCY_SPACE, ' ')}
    </Text>
  );
}
