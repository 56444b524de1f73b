import type { PayoutAccount } from '../../domain/model/payments';
import { formatMoney } from '../../domain/money';

/** The page that a real payment service would host. */
export function payoutPage({ status, payouts }: PayoutAccount): string {
  const [news, step, label] =
    status === 'ready'
      ? ['Your test bank account is linked. You can go back to Bunting.', 'payOut', 'Pay out now']
      : [
          'Choose where your earnings go. No real money moves here.',
          'linkBank',
          'Link a test bank account',
        ];
  const sent = payouts.map(
    ({ amount, currency }) => `<li>Sent ${formatMoney(amount, currency, 'en-US')}</li>`,
  );
  return `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <link rel="icon" href="data:,">
  <title>Local gateway payouts</title>
  <style>
    body { font: 16px/1.5 system-ui; max-width: 26rem; margin: 2rem auto; padding: 0 1rem }
    button { font: inherit; width: 100%; min-height: 52px }
  </style>
  <h1>Local gateway payouts</h1>
  <p>${news}</p>
  <form method="post"><button name="step" value="${step}">${label}</button></form>
  <ul>${sent.join('')}</ul>
</html>`;
}
