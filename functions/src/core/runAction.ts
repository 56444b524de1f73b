import type { DocumentReference } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { ACTIONS, endpointOf, type ActionName, type InputOf } from '../../../domain/actions';
import type { ActionRow, Endpoint } from '../../../domain/actions/define';
import { id } from '../../../domain/fields';
import type { User } from '../../../domain/model/people';
import { refusalOfRule, Refused } from '../../../domain/refusals';
import { DAY } from '../../../domain/time';
import { HANDLERS } from '../areas';
import type { Backend } from './backend';
import { transact, type Commit } from './commit';
import { DocumentReader } from './documentReader';
import type { CallerCommit, Handler, Identity, StagedCall } from './handlers';
import { listPrefetchedRefs } from './prefetch';
import { consumeRateLimit, getUsageRef } from './rates';

const RECEIPT_LIFE = 30 * DAY;

interface Receipt {
  result: unknown;
  expiresAt: Date;
}

const requestSchema = v.strictObject({
  action: v.picklist(Object.keys(ACTIONS) as ActionName[]),
  input: v.unknown(),
  requestId: id,
});

/** The one way in: checks the request and its caller, then runs the action's handler. */
export async function runAction(
  backend: Backend,
  endpoint: Endpoint,
  identity: Identity | null,
  data: unknown,
): Promise<unknown> {
  if (!identity) throw new Refused('signed_out');
  const request = parse(requestSchema, data);
  if (endpointOf(request.action) !== endpoint) throw new Refused('invalid', { field: 'action' });
  const row: ActionRow = ACTIONS[request.action];
  const input = parse(row.input, request.input) as InputOf<ActionName>;
  const handler = HANDLERS[request.action] as Handler<ActionName>;
  if ('newcomer' in handler)
    return transact(backend, commit => handler.newcomer(commit, identity, input));

  const { db } = backend;
  const userRef = db.doc('users', identity.uid);
  const usageRefs = row.rate ? [getUsageRef(db, identity.uid, row.rate)] : [];
  const prefetchedRefs = listPrefetchedRefs(db, request.action, input, identity.uid);

  /** Reads and checks the caller's account, and fetches `refs` in the same round trip. */
  const authorizeCaller = async (documents: DocumentReader, refs: DocumentReference<unknown>[]) => {
    documents.prefetch(...refs);
    return admit(await documents.get(userRef), row);
  };

  const createCallerCommit = async (commit: Commit): Promise<CallerCommit> => {
    const user = await authorizeCaller(commit, usageRefs);
    const callerCommit = Object.assign(commit, { user, identity });
    if (row.rate) await consumeRateLimit(callerCommit, row.rate);
    return callerCommit;
  };

  const createStagedCall = async (): Promise<StagedCall> => {
    const documents = new DocumentReader(db.firestore);
    return {
      backend,
      user: await authorizeCaller(documents, prefetchedRefs),
      documents,
      transact: work => transact(backend, async commit => work(await createCallerCommit(commit))),
    };
  };

  if ('staged' in handler) return handler.staged(await createStagedCall(), input);

  if ('preload' in handler) {
    const [call, finishAction] = await Promise.all([
      createStagedCall(),
      handler.preload(backend, identity.uid, input),
    ]);
    return finishAction(call);
  }

  if ('twoPhase' in handler) {
    const runSecondPhase = await transact(backend, async commit => {
      commit.prefetch(...prefetchedRefs);
      return handler.twoPhase(await createCallerCommit(commit), input, backend);
    });
    return runSecondPhase();
  }

  const receiptRef = db
    .at<Receipt>('receipts')
    .doc(`${identity.uid}_${request.action}_${request.requestId}`);
  return transact(backend, async commit => {
    await authorizeCaller(commit, [receiptRef, ...usageRefs, ...prefetchedRefs]);
    const receipt = await commit.get(receiptRef);
    if (receipt) return receipt.result;
    const result = (await handler(await createCallerCommit(commit), input)) ?? null;
    commit.set(receiptRef, { result, expiresAt: new Date(commit.now + RECEIPT_LIFE) });
    return result;
  });
}

function parse<Schema extends v.GenericSchema>(
  schema: Schema,
  data: unknown,
): v.InferOutput<Schema> {
  const parsed = v.safeParse(schema, data, { abortEarly: true });
  if (parsed.success) return parsed.output;
  const [issue] = parsed.issues;
  const { code, ...details } = refusalOfRule(issue.message);
  const field = v.getDotPath(issue);
  throw new Refused(code, field ? { ...details, field } : details);
}

function admit(user: User | undefined, row: ActionRow): User {
  if (!user) throw new Refused('profile_incomplete');
  if (user.deleted) throw new Refused('account_closed');
  if (user.suspended && !row.whileSuspended) throw new Refused('account_suspended');
  if (!row.roles.includes(user.role)) throw new Refused('wrong_role');
  if (!user.city && !row.beforeSetup) throw new Refused('profile_incomplete');
  return user;
}
