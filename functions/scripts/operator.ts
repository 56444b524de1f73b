import { Refused, type RefusalCode } from '../../domain/refusals';
import { createBackend } from '../src/createFunctions';
import { COMMANDS } from '../src/operator/commands';

const USAGE = [
  'Usage: GOOGLE_CLOUD_PROJECT=PROJECT npm run operator -- COMMAND',
  '',
  ...Object.entries(COMMANDS).map(
    ([name, { takes, help }]) => `  ${[name, ...takes].join(' ').padEnd(21)}${help}`,
  ),
].join('\n');

const REASONS: Partial<Record<RefusalCode, string>> = {
  not_found: 'That does not exist.',
  account_closed: 'That account has been deleted.',
  wrong_step: 'That engagement has no open problem.',
};

function fail(reason: unknown) {
  console.error(reason);
  process.exitCode = 1;
}

const [name = '', ...args] = process.argv.slice(2).map(word => word.trim());
const command = new Map(Object.entries(COMMANDS)).get(name);

// The project is always named, so that a command never lands on whichever one is the default.
if (command?.takes.length === args.length && process.env.GOOGLE_CLOUD_PROJECT) {
  // Refunds and mail are queued for the deployed functions, so no adapter is needed here.
  const backend = createBackend(() => ({}));
  command
    .run(backend, ...args)
    .then(console.log)
    .catch(error => fail((error instanceof Refused && REASONS[error.refusal.code]) || error));
} else {
  fail(USAGE);
}
