import { DECLINED, SUCCEEDS, swipe } from '../support/books';
import { Market } from '../support/market';

/*
 * What the contract tests run on. To test your own adapters, write a module with these exports
 * for your services' sandboxes and name it in BUNTING_ADAPTERS. Leave out a service that you lack.
 */

const market = new Market();
const { adapters } = market.backend;

export const payments = {
  gateway: adapters.payments,
  /** A provider who has never set up payouts. */
  payeeId: 'contractPayee',
  /** Each does what a person would in the payment sheet, and resolves once the outcome is known. */
  offerGoodCard: intent => swipe(market, intent, SUCCEEDS),
  offerDeclinedCard: intent => swipe(market, intent, DECLINED),
};

export const mail = {
  service: adapters.mail,
  to: 'contract@example.com',
  /** Everything that has arrived at `to`, each with its `subject` and `text`. */
  received: () => market.list('localMail', { to: mail.to }),
};

export const sms = {
  service: adapters.sms,
  to: '+12025550123',
  /** Everything that has arrived at `to`, each with its `text`. */
  received: () => market.list('localSms', { to: sms.to }),
};

export const close = () => market.close();
