import { SetupError } from './prerequisites';

type Stop = () => unknown;
const stops: Stop[] = [];
let stopping: Promise<never> | undefined;

/** Registers something to undo when the command ends, however it ends. */
export const onStop = (stop: Stop) => void stops.unshift(stop);

function finish(code: number): Promise<never> {
  stopping ??= (async () => {
    for (const stop of stops) await stop();
    process.exit(code);
  })();
  return stopping;
}

export function fail(error: unknown): Promise<never> {
  if (!stopping) console.error(error instanceof SetupError ? error.message : error);
  return finish(1);
}

/** Runs a command that starts other processes, and stops them at its end or on Ctrl-C. */
export function runCommand(main: () => Promise<number>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => finish(130));
  main().then(finish, fail);
}
