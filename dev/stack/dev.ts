import { MINUTE } from '../../domain/time';
import { seedOnce } from '../seed/seedOnce';
import { askPanel } from './askPanel';
import { runCommand } from './command';
import { LOOPBACK, startEmulators } from './emulators';
import { DEV_PORT, functionsUrlOf, portsFrom } from './ports';
import { serveSource } from './web';

runCommand(async () => {
  const ports = portsFrom(Number(process.env.BUNTING_PORT ?? DEV_PORT));
  const host = process.env.BUNTING_HOST ?? LOOPBACK;
  console.log('Starting the Firebase emulators…');
  await startEmulators({ name: 'dev', ports, host, portSetting: 'BUNTING_PORT', lasting: true });
  await seedOnce();
  await serveSource(ports, host);
  const runSchedule = () => askPanel(functionsUrlOf(LOOPBACK, ports), { run: 'schedule' });
  setInterval(() => runSchedule().catch(error => console.error(error.message)), MINUTE);
  console.log(
    `Bunting is at http://${LOOPBACK}:${ports.web}. Ctrl-C stops it and keeps your data.`,
  );
  return new Promise(() => {});
});
