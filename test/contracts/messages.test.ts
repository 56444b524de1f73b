import { newId } from '../../dev/actors';
import { contractOf } from './subject';

contractOf('mail', ({ service, to, received }) => {
  const newMail = () => ({
    to,
    subject: `Recibo de 60,00 €: ${newId()}`,
    text: '<b>Gala</b> & {{count}}\n=1+1; 派对 🎉',
    idempotencyKey: newId(),
  });
  const copiesOf = async ({ subject }) =>
    (await received()).filter(mail => mail.subject === subject);

  test('delivers the subject and the text as they were written', async () => {
    const mail = newMail();
    await service.send(mail);
    expect(await copiesOf(mail)).toMatchObject([{ text: mail.text }]);
  });

  test('delivers one mail for each key', async () => {
    const mail = newMail();
    await service.send(mail);
    await service.send(mail);
    await service.send({ ...mail, idempotencyKey: newId() });
    expect(await copiesOf(mail)).toHaveLength(2);
  });
});

contractOf('sms', ({ service, to, received }) => {
  test('delivers the text as it was written', async () => {
    const text = `Tu código de Bunting es ${newId()}.`;
    await service.send({ to, text });
    expect((await received()).filter(sms => sms.text === text)).toHaveLength(1);
  });
});
