import { cloneDeep, isPlainObject } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import * as v from 'valibot';
import { ACTIONS } from '../../domain/actions';
import { ROLES } from '../../domain/roles';
import { StateMirror } from '../model/state';
import { invokeCallable } from '../support/callable';
import { Market } from '../support/market';
import { arrangeResources, arrangeRestrictedCallers, createValidInputs } from './guardFixture';

/** Input fields that hold the id of a resource which someone owns. */
const OWNED_ID_FIELD = /^(?!userId|templateId)\w+Ids?$|^(bids|target)$/;
/** Every other action answers `not_found`, so that an id reveals nothing. */
const FOREIGN_ID_REFUSALS = { submitBid: 'not_matched', setInterest: 'not_listed' };

const market = new Market();
const mirror = new StateMirror(market.db.firestore);
/** One member per role, none of whom has a part in the arranged resources. */
const strangers = {};
let restrictedCallers, validInputs, initialState;

beforeAll(async () => {
  validInputs = createValidInputs(await arrangeResources(market));
  restrictedCallers = await arrangeRestrictedCallers(market);
  for (const role of ROLES) strangers[role] = await market.join(role);
});

beforeEach(async () => {
  initialState = await mirror.refreshState();
});

afterEach(async () => expect(await mirror.refreshState()).toEqual(initialState));

afterAll(() => market.close());

/** `[path, value]` for `value` itself and for everything nested in it. */
function listNodes(value, path = []) {
  const children = value !== null && typeof value === 'object' ? Object.entries(value) : [];
  return [[path, value], ...children.flatMap(([key, child]) => listNodes(child, [...path, key]))];
}

describe.each(Object.entries(ACTIONS))('%s', (action, row) => {
  const getStranger = () => strangers[row.roles[0]];
  const getRefusalCode = async caller =>
    (await invokeCallable(market, caller, action, validInputs[action]))?.code;

  async function expectFieldRefusal(path, value) {
    const input = set(cloneDeep(validInputs[action]), path, value);
    const refusal = await invokeCallable(market, getStranger(), action, input);
    expect(refusal).toMatchObject({ field: path.join('.') });
  }

  test('has a valid input in guardFixture.ts', () => {
    expect(v.safeParse(row.input, validInputs[action]).issues).toBeUndefined();
  });

  test('refuses a signed-out caller', async () => {
    expect(await getRefusalCode(null)).toBe('signed_out');
  });

  test('refuses a deleted caller', async () => {
    expect(await getRefusalCode(restrictedCallers.deleted)).toBe('account_closed');
  });

  // For an existing account, signUp writes nothing.
  if (!row.whileSuspended && action !== 'signUp') {
    test('refuses a suspended caller', async () => {
      expect(await getRefusalCode(restrictedCallers.suspended)).toBe('account_suspended');
    });
  }

  if (!row.beforeSetup && row.roles.includes('planner')) {
    test('refuses a caller without a profile', async () => {
      expect(await getRefusalCode(restrictedCallers.withoutProfile)).toBe('profile_incomplete');
    });
  }

  for (const role of ROLES.filter(role => !row.roles.includes(role))) {
    test(`refuses the role ${role}`, async () => {
      expect(await getRefusalCode(strangers[role])).toBe('wrong_role');
    });
  }

  if (Object.keys(row.input.entries).some(field => OWNED_ID_FIELD.test(field))) {
    test("refuses someone else's id", async () => {
      expect(await getRefusalCode(getStranger())).toBe(FOREIGN_ID_REFUSALS[action] ?? 'not_found');
    });
  }

  test('refuses an unknown field at any depth', async () => {
    const objectNodes = listNodes(validInputs[action]).filter(([, value]) => isPlainObject(value));
    for (const [path] of objectNodes) await expectFieldRefusal([...path, 'unknownField'], 1);
  });

  test('refuses a wrong type at any depth', async () => {
    const [, ...fieldNodes] = listNodes(validInputs[action]);
    expect(await invokeCallable(market, getStranger(), action, 'text')).toEqual({
      code: 'invalid',
    });
    for (const [path, value] of fieldNodes)
      await expectFieldRefusal(path, typeof value === 'boolean' ? 'true' : true);
  });
});
