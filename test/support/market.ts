import { get } from 'es-toolkit/compat';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { Actor, newId } from '../../dev/actors';
import { enableTransactionRetries } from '../../dev/functions/emulatorTransactions';
import { localAdapters } from '../../dev/functions/localAdapters';
import { placeAt } from '../../domain/geo';
import { categoriesFor } from '../../domain/roles';
import { DAY, HOUR } from '../../domain/time';
import { Database, rowsOf } from '../../functions/src/core/database';
import { runDueJobs } from '../../functions/src/jobs/runJobs';

const KM_PER_DEGREE = 111.195;
const USUAL_CATEGORY = {
  vendor: 'catering',
  performer: 'performance',
  venue: 'venue',
  influencer: 'promotion',
  planner: 'planning',
};

export function townAt(lat, lng, { city = 'Maple Falls', timeZone = 'America/Chicago' } = {}) {
  const town = { lat, lng, label: `${city}, Texas, United States` };
  return placeAt({ placeId: 'town', city, countryCode: 'US', timeZone, town }, '', town);
}

/** A marketplace on the emulators, arranged through the real actions. */
export class Market {
  /** Added to the real time by the server's clock. */
  skew = 0;

  /** In a project of its own no trigger fires, so follow-up work waits for `settle`. */
  constructor(projectId = `demo-${newId()}`, town = townAt(30.27, -97.74)) {
    this.app = initializeApp({ projectId }, newId());
    this.projectId = projectId;
    this.town = town;
    this.db = new Database(getFirestore(this.app));
    enableTransactionRetries(this.db.firestore);
    this.backend = {
      db: this.db,
      auth: getAuth(this.app),
      clock: () => Date.now() + this.skew,
      adapters: localAdapters(this.db),
      dataFolder: '.cache/data',
    };
  }

  now = () => this.backend.clock();

  async close() {
    await this.db.firestore.terminate();
    await deleteApp(this.app);
  }

  /** Runs follow-up work until none is due. A job that fails, fails the test. */
  async settle() {
    for (;;) {
      const { ran, failures } = await runDueJobs(this.backend);
      if (failures.length > 0) throw failures[0];
      if (ran === 0) return;
    }
  }

  /** Moves the server's clock to an instant and runs the schedule. */
  async travelTo(instant) {
    this.skew = instant - Date.now();
    await this.settle();
  }

  async get(collection, id) {
    return (
      await (collection === 'needs' ? this.db.need(id) : this.db.doc(collection, id)).get()
    ).data();
  }

  /**
   * The documents of a collection whose fields equal those of `filter`. Firestore applies at most
   * one condition, so that a test's own query never needs a declared index.
   */
  async list(collection, filter = {}) {
    const conditions = Object.entries(filter);
    let query = collection === 'needs' ? this.db.allNeeds() : this.db.all(collection);
    if (collection !== 'needs' && conditions.length > 0) {
      const [fieldPath, value] = conditions[0];
      query = query.where(fieldPath, '==', value);
    }
    const rows = await rowsOf(query);
    return rows.filter(row =>
      conditions.every(([fieldPath, value]) => get(row, fieldPath) === value),
    );
  }

  /** A town that lies due north of this market's. */
  townAway = km =>
    townAt(this.town.lat + km / KM_PER_DEGREE, this.town.lng, { city: 'Northfield' });

  /** An account with its profile saved. A role that can offer a service does, unless `service` is null. */
  async join(
    role,
    { name = `Test ${role}`, city = this.town, bio = '', language = 'en', service = {} } = {},
  ) {
    const actor = await Actor.signUp(this.backend, `${newId()}@example.com`, {
      displayName: name,
      role,
      language,
    });
    const usual = {
      category: USUAL_CATEGORY[role],
      serviceRadiusKm: 25,
      minPrice: 500_00,
      currency: 'USD',
      tags: [],
    };
    const offers = service && categoriesFor(role).length > 0;
    const profile = {
      displayName: name,
      bio,
      city,
      service: offers ? { ...usual, ...service } : null,
    };
    await actor.call('saveProfile', profile);
    await this.settle();
    return Object.assign(actor, { name, profile });
  }

  /** A plan for a six-hour event in a month. Needs may be given as categories. */
  plan({ needs = ['catering'], ...facts } = {}) {
    const startAt = facts.startAt ?? Math.floor(this.now() / DAY) * DAY + 30 * DAY + 22 * HOUR;
    return {
      title: 'Garden party',
      description: '',
      startAt,
      endAt: startAt + 6 * HOUR,
      timeZone: this.town.timeZone,
      place: placeAt(this.town, '12 Orchard Lane', this.town),
      guestCount: 80,
      budget: null,
      currency: 'USD',
      visibility: 'private',
      shareAddress: false,
      client: '',
      ...facts,
      needs: needs.map((need, index) => ({
        key: `n${index}`,
        note: '',
        budgetCap: null,
        ...(typeof need === 'string' ? { category: need } : need),
      })),
    };
  }

  /** The stored event, with its `plan` and its first need's id as `needId`. */
  async publish(organizer, facts) {
    const [eventId, plan] = [newId(), this.plan(facts)];
    await organizer.call('publishEvent', { eventId, plan });
    await this.settle();
    const event = await this.get('events', eventId);
    return { ...event, plan, needId: event.needIds[0] };
  }

  async bid(provider, needId, offer = {}) {
    const bidId = newId();
    const { event } = await this.get('needs', needId);
    const usual = {
      price: 1000_00,
      currency: event.currency,
      availableFrom: event.startAt,
      availableTo: event.endAt,
      terms: '',
    };
    await provider.call('submitBid', {
      bidId,
      needId,
      eventRevision: event.revision,
      ...usual,
      ...offer,
    });
    return this.get('bids', bidId);
  }

  async accept(organizer, { id, eventId, revision }) {
    await organizer.call('acceptBids', { eventId, bids: [{ bidId: id, revision }] });
    await this.settle();
    return this.get('engagements', id);
  }

  /** Stores `cloneCount` copies of an engagement's first payment, which booking would take minutes to do. */
  async cloneCharge(engagementId, cloneCount) {
    const payment = await this.get('payments', `${engagementId}_1`);
    const batch = this.db.firestore.batch();
    for (const id of Array.from({ length: cloneCount }, newId))
      batch.set(this.db.doc('payments', id), { ...payment, id, providerRef: `charge_${id}` });
    await batch.commit();
  }

  /** Lets an event begin. */
  start(event) {
    return this.travelTo(event.startAt);
  }

  /** Two new people with one engagement, taken as far as `status`. */
  async booking(status = 'accepted', { event: facts, offer, ...people } = {}) {
    const organizer = people.organizer ?? (await this.join('owner', { name: 'Olive Hart' }));
    const provider = people.provider ?? (await this.join('vendor', { name: 'Fig & Thyme' }));
    const event = await this.publish(organizer, facts);
    const bid = await this.bid(provider, event.needId, offer);
    const engagementId = bid.id;
    const steps = {
      accepted: () => this.accept(organizer, bid),
      deposit_paid: () => organizer.pay(engagementId),
      confirmed: () => provider.call('confirmBooking', { engagementId }),
      delivered: () =>
        this.start(event).then(() => provider.call('markDelivered', { engagementId })),
      completed: () => organizer.call('confirmComplete', { engagementId }),
    };
    for (const [reached, step] of Object.entries(steps)) {
      await step();
      if (reached === status) break;
    }
    await this.settle();
    return { organizer, provider, event, bid, engagementId };
  }
}
