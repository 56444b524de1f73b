import path from 'node:path';

const subject = jest.requireActual(
  path.resolve(process.env.BUNTING_ADAPTERS ?? 'test/contracts/localSubject.ts'),
);

afterAll(() => subject.close?.());

/** Declares what one service's adapter must do. It is skipped when the subject has no such service. */
export function contractOf(service, declare) {
  if (subject[service]) describe(`the ${service} adapter`, () => declare(subject[service]));
  else test.skip(`the ${service} adapter is not supplied`, () => {});
}
