/** On the Payment screen, opens the local sheet and offers a test card, such as "Declined". */
export async function offerCard(phone, card) {
  await phone.tap(/^(Pay \D*\d.*|Try again)$/);
  await phone.choose(card);
  await phone.tap('Pay with test card');
}

/** Pays what the Payment screen shows. It ends on the success view, beside "View booking". */
export async function payOnScreen(phone) {
  await offerCard(phone, 'Succeeds');
  await phone.sees(/^(The deposit is paid|Paid in full)$/);
}
