/** The code in the latest text to a number, and one that is sure to be wrong. */
export async function codeSentTo(market, to) {
  const texts = await market.list('localSms', { to });
  const [code] = texts.sort((a, b) => b.sentAt - a.sentAt)[0].text.match(/\d{6}/);
  return { code, wrong: code === '000000' ? '111111' : '000000' };
}
