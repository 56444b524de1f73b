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
import type { CallerCommit, Handler, Identity, StagedCall } from './handlers';
import { spend } from './rates';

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
  const userRef = backend.db.doc('users', identity.uid);

  const asCaller = async (commit: Commit, user: User): Promise<CallerCommit> => {
    const callerCommit = Object.assign(commit, { user, identity });
    if (row.rate) await spend(callerCommit, row.rate);
    return callerCommit;
  };

  if ('newcomer' in handler)
    return transact(backend, commit => handler.newcomer(commit, identity, input));

  if ('staged' in handler) {
    const call: StagedCall = {
      backend,
      user: admit((await userRef.get()).data(), row),
      transact: work =>
        transact(backend, async commit =>
          work(await asCaller(commit, admit(await commit.get(userRef), row))),
        ),
    };
    return handler.staged(call, input);
  }

  const receiptRef = backend.db
    .at<Receipt>('receipts')
    .doc(`${identity.uid}_${request.action}_${request.requestId}`);
  return transact(backend, async commit => {
    const [stored, receipt] = await commit.getAll(userRef, receiptRef);
    const user = admit(stored, row);
    if (receipt) return receipt.result;
    const result = (await handler(await asCaller(commit, user), input)) ?? null;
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
