import { writeFile } from 'node:fs/promises';
import { Refused } from '../../../domain/refusals';
import { setSuspended } from '../accounts/standing';
import type { Backend } from '../core/backend';
import { transact } from '../core/commit';
import { rowsOf } from '../core/database';
import { decideProblem } from '../engagements/problems';
import { reportsIn } from '../safety/reports';
import { describeProblem, describeReport } from './describe';
import { removeContent } from './removeContent';

interface Command {
  /** What follows the command's name. */
  takes: string[];
  help: string;
  /** Resolves to what is printed. */
  run(backend: Backend, ...args: string[]): Promise<string>;
}

export const COMMANDS: Record<string, Command> = {
  reports: {
    takes: [],
    help: 'List open reports, oldest first',
    async run({ db }) {
      const open = await rowsOf(reportsIn(db).where('status', '==', 'open').orderBy('createdAt'));
      return open.map(describeReport).join('\n\n') || 'No open reports.';
    },
  },
  picture: {
    takes: ['REPORT', 'FILE'],
    help: "Save a report's copy of a picture as a JPEG",
    async run(backend, reportId, file) {
      const { jpeg } = await findReport(backend, reportId);
      if (!jpeg) throw new Refused('not_found');
      await writeFile(file, jpeg);
      return `Saved ${file}.`;
    },
  },
  close: { takes: ['REPORT'], help: 'Close a report and change nothing', run: closeReport },
  remove: {
    takes: ['REPORT'],
    help: 'Remove the reported content and close the report',
    async run(backend, reportId) {
      await removeContent(backend, await findReport(backend, reportId));
      return `Removed the content. ${await closeReport(backend, reportId)}`;
    },
  },
  suspend: {
    takes: ['ACCOUNT'],
    help: 'Hide an account, by id or e-mail, and cancel its undelivered work',
    run: (backend, account) => changeStanding(backend, account, true),
  },
  restore: {
    takes: ['ACCOUNT'],
    help: 'End a suspension. Cancelled work stays cancelled',
    run: (backend, account) => changeStanding(backend, account, false),
  },
  problems: {
    takes: [],
    help: 'List open problems',
    async run({ db }) {
      const open = await rowsOf(db.all('engagements').where('problem.ending', '==', null));
      return open.map(describeProblem).join('\n\n') || 'No open problems.';
    },
  },
  refund: {
    takes: ['ENGAGEMENT'],
    help: 'Settle a problem: cancel the engagement and refund it in full',
    async run(backend, engagementId) {
      await decideProblem(backend, engagementId, true);
      return `Settled ${engagementId}: the organizer is refunded.`;
    },
  },
  keep: {
    takes: ['ENGAGEMENT'],
    help: 'Settle a problem: the money stays',
    async run(backend, engagementId) {
      await decideProblem(backend, engagementId, false);
      return `Settled ${engagementId}: the money stays.`;
    },
  },
};

async function findReport({ db }: Backend, reportId: string) {
  const report = (await reportsIn(db).doc(reportId).get()).data();
  if (!report) throw new Refused('not_found');
  return report;
}

async function closeReport(backend: Backend, reportId: string) {
  const { id } = await findReport(backend, reportId);
  await reportsIn(backend.db).doc(id).update({ status: 'closed' });
  return `Closed report ${id}.`;
}

async function changeStanding(backend: Backend, account: string, suspended: boolean) {
  const users = backend.db.all('users');
  const [user] = await rowsOf(
    account.includes('@')
      ? users.where('email', '==', account.toLowerCase())
      : users.where('id', '==', account),
  );
  if (!user) throw new Refused('not_found');
  await transact(backend, commit => setSuspended(commit, user.id, suspended));
  return `${suspended ? 'Suspended' : 'Restored'} ${user.email}.`;
}
