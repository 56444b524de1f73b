import type { Notification } from '../../../domain/model/notifications';
import type { Format } from '../../hooks/useFormat';

/** What happened, in the reader's language. A kind that both sides get reads true for either. */
export function sentenceOf({ type, person, money, count }: Notification, format: Format): string {
  return format.t(`notifications.says.${type}`, {
    count,
    name: person ? format.name(person) : format.t('common.deletedUser'),
    amount: money ? format.money(money.amount, money.currency) : '',
  });
}
