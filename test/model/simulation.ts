import { Market } from '../support/market';
import { getOutcome } from '../support/outcome';
import { COMMANDS } from './commands';
import { DAY, SECOND } from './constants';
import { checkState, checkTransition } from './invariants';
import { assertEqual, assertSameState } from './invariants/assertions';
import { drainJobs, listDueJobs } from './jobs';
import { repeatRequest, sendRequest } from './requests';
import { readState, StateMirror } from './state';

const START_TIME = Date.UTC(2031, 0, 6, 9);
const MAX_VIEW_AGE = 12;
const PROBABILITIES = {
  staleView: 0.15,
  secondDevice: 0.3,
  otherCaller: 0.03,
  immediateRepeat: 0.1,
  lateRepeat: 0.05,
  outageEnd: 0.1,
};

/** One random history of a marketplace, in a project of its own and on a clock of its own. */
export class Simulation {
  market = new Market();
  mirror = new StateMirror(this.market.db.firestore);
  now = START_TIME;
  /** One line per request, job and environment command, for the failure report. */
  trace = [];
  /** Recent states, which stand for screens that have not caught up. */
  staleViews = [];
  /** `[request, response]` for each request whose result the server has stored. */
  storedExchanges = [];
  outages = [];
  idCount = 0;

  constructor(
    readonly random,
    readonly statistics,
  ) {
    this.market.backend.clock = () => this.now;
  }

  get state() {
    return this.mirror.state;
  }

  createId = prefix => `${prefix}${(this.idCount += 1)}`;

  recordOccurrence(name, details) {
    this.trace.push(`${name} ${JSON.stringify(details)}`);
    this.statistics.countOccurrence(name);
  }

  /** Reads what was written since the last call, by `request` if given, and checks the change. */
  async refreshState(request) {
    const before = this.state;
    checkTransition(before, await this.mirror.refreshState(), request);
    return this.state;
  }

  async createAccounts() {
    await this.exhaustCommand('signUp');
    await this.exhaustCommand('setUpProfile');
    await this.drainAndCheck();
  }

  /** Runs up to three commands ahead of their follow-up jobs, then the jobs, then every check. */
  async runStep() {
    const { choose, chooseWeighted, drawBoolean } = this.random;
    for (let commandCount = choose([1, 1, 2, 3]); commandCount > 0; commandCount -= 1) {
      this.staleViews = [...this.staleViews, this.state].slice(-MAX_VIEW_AGE);
      const view = drawBoolean(PROBABILITIES.staleView) ? choose(this.staleViews) : this.state;
      const names = Object.keys(COMMANDS).filter(name => this.isEnabled(name, view));
      await this.runCommand(
        chooseWeighted(names, name => COMMANDS[name].weight),
        view,
      );
    }
    if (drawBoolean(PROBABILITIES.lateRepeat))
      await repeatRequest(this, ...choose(this.storedExchanges));
    if (drawBoolean(PROBABILITIES.outageEnd)) this.outages.shift()?.heal();
    await this.drainAndCheck();
  }

  /** Ends every outage and lets every retry and timer run out, so that no check is deferred. */
  async runToQuiescence() {
    for (const outage of this.outages) outage.heal();
    await this.exhaustCommand('offerCard');
    for (const dayCount of [3, 10, 31]) {
      this.now += dayCount * DAY;
      await this.drainAndCheck();
    }
    // A reminder is postponed for as long as a problem stays open.
    const remainingJobs = this.state.list('jobs').filter(({ kind }) => kind !== 'remindToPay');
    assertEqual(remainingJobs, [], 'Remaining jobs');
    assertSameState(
      this.state,
      await readState(this.market.db.firestore),
      'The mirror missed a write',
    );
    this.statistics.countDeepStates(this.state);
  }

  private isEnabled(name, view) {
    return COMMANDS[name].listTargets(view, this.now).length > 0;
  }

  private async exhaustCommand(name) {
    while (this.isEnabled(name, this.state)) await this.runCommand(name, this.state);
  }

  private async drainAndCheck() {
    await drainJobs(this);
    checkState(this.state, this.now);
  }

  private async runCommand(name, view) {
    const command = COMMANDS[name];
    const target = this.random.choose(command.listTargets(view, this.now));
    if (command.createRequest) {
      await this.runRequest(this.createRequest(name, target, view));
      if (command.hasSecondDevice && this.random.drawBoolean(PROBABILITIES.secondDevice))
        await this.runRequest(this.createRequest(name, target, view));
      return;
    }
    this.recordOccurrence(name, target);
    // An operator who acts on a stale view can be refused like anyone else.
    const outcome = await getOutcome(command.run(target, this));
    if (view === this.state) assertEqual(outcome, 'allowed', `Outcome of ${name}`);
    await this.refreshState();
  }

  private createRequest(name, target, view) {
    const { market, now, createId, state } = this;
    const { choose, drawBoolean } = this.random;
    const { action = name, refusals = [], createRequest } = COMMANDS[name];
    const [ownerId, input] = createRequest(target, { view, market, now, choose, createId });
    const userId = drawBoolean(PROBABILITIES.otherCaller)
      ? (choose(state.list('users'))?.id ?? ownerId)
      : ownerId;
    const isPredictable = userId === ownerId && view === state && listDueJobs(this).length === 0;
    const requestId = createId('request');
    return { userId, action, input, requestId, view, refusals: isPredictable ? refusals : null };
  }

  private async runRequest(request) {
    const { userId, action, requestId } = request;
    const response = await sendRequest(this, request);
    if (this.state.get('receipts', `${userId}_${action}_${requestId}`))
      this.storedExchanges.push([request, response]);
    if (!response.refusal && this.random.drawBoolean(PROBABILITIES.immediateRepeat))
      await repeatRequest(this, request, response);
    this.now += SECOND;
  }
}
