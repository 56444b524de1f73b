import type { EventPlan } from '../../domain/actions/events';
import { placeAt } from '../../domain/geo';
import type { Bid } from '../../domain/model/bids';
import { needIdOf } from '../../domain/model/events';
import type { Place } from '../../domain/model/place';
import type { Category } from '../../domain/roles';
import { DAY, HOUR, offsetAt } from '../../domain/time';
import type { Backend } from '../../functions/src/core/backend';
import { Actor, newId } from '../actors';
import { waitForJobs } from '../functions/waitForJobs';
import { seededEmail } from '../logins';
import { CAST, type Character, type Login } from './cast';
import { drawAvatar, drawPhoto } from './pictures';

const TIME_ZONE = 'America/Chicago';
const GALLERY_SIZE = 3;
const cents = (dollars: number) => dollars * 100;

export interface Occasion extends Partial<Pick<EventPlan, 'visibility' | 'client'>> {
  title: string;
  description: string;
  inDays: number;
  hour: number;
  venue: string;
  town: string;
  guests: number;
  budget: number;
  needs: [Category, note: string, cap: number][];
}

type Staged = { eventId: string; plan: EventPlan; organizer: Actor };
type Offer = Pick<Bid, 'id'> & Staged & { provider: Actor };

/** Plays the seed's story through the real actions. Amounts are in dollars. */
export class Stage {
  /** How long ago the server believes it is, so that past events can be lived through. */
  daysAgo = 0;
  readonly people = {} as Record<Login, Actor>;
  private readonly backend: Backend;

  constructor(backend: Backend) {
    this.backend = { ...backend, clock: () => Date.now() - Math.round(this.daysAgo * DAY) };
  }

  settle = () => waitForJobs(this.backend);

  async join(login: Login) {
    const { role, name, town, bio, service, album }: Character = CAST[login];
    const actor = await Actor.signUp(this.backend, seededEmail(login), {
      displayName: name,
      role,
      language: 'en',
    });
    this.people[login] = actor;
    const business = service && role !== 'planner' && role !== 'influencer';
    await actor.call('setAvatar', {
      base64: await (business ? drawPhoto(service.category, name, 0) : drawAvatar(name)),
    });
    await actor.call('saveProfile', {
      displayName: name,
      bio,
      city: await this.findTown(actor, town),
      service: service
        ? {
            category: service.category,
            serviceRadiusKm: service.radiusKm,
            minPrice: cents(service.fromDollars),
            currency: 'USD',
            tags: service.tags,
          }
        : null,
    });
    if (!service) return;

    const albumId = newId();
    if (album) await actor.call('createAlbum', { albumId, title: album });
    for (let index = album ? 2 * GALLERY_SIZE : GALLERY_SIZE; index > 0; index--) {
      const base64 = await drawPhoto(service.category, name, index);
      await actor.call('uploadPhoto', {
        photoId: newId(),
        albumId: index > GALLERY_SIZE ? albumId : null,
        base64,
      });
    }
  }

  async plan(
    login: Login,
    action: 'saveDraft' | 'publishEvent',
    occasion: Occasion,
  ): Promise<Staged> {
    const { title, description, visibility = 'private', client = '' } = occasion;
    const organizer = this.people[login];
    const town = await this.findTown(organizer, occasion.town);
    const day = Date.now() + occasion.inDays * DAY;
    const offset = offsetAt(day, TIME_ZONE);
    const startAt = Math.floor((day + offset) / DAY) * DAY + occasion.hour * HOUR - offset;
    const plan: EventPlan = {
      title,
      description,
      visibility,
      client,
      startAt,
      endAt: startAt + 5 * HOUR,
      timeZone: TIME_ZONE,
      place: placeAt(town, occasion.venue, { lat: town.lat + title.length / 1000, lng: town.lng }),
      guestCount: occasion.guests,
      budget: cents(occasion.budget),
      currency: 'USD',
      shareAddress: false,
      needs: occasion.needs.map(([category, note, cap]) => ({
        key: category,
        category,
        note,
        budgetCap: cents(cap),
      })),
    };
    const eventId = newId();
    await organizer.call(action, { eventId, plan });
    await this.settle();
    return { eventId, plan, organizer };
  }

  async bid(login: Login, event: Staged, dollars: number, terms: string): Promise<Offer> {
    const { service }: Character = CAST[login];
    const offer = { ...event, id: newId(), provider: this.people[login] };
    await offer.provider.call('submitBid', {
      bidId: offer.id,
      needId: needIdOf(event.eventId, service!.category),
      eventRevision: 0,
      price: cents(dollars),
      currency: 'USD',
      availableFrom: event.plan.startAt - HOUR,
      availableTo: event.plan.endAt,
      terms,
    });
    return offer;
  }

  async accept({ organizer, eventId, id }: Offer) {
    await organizer.call('acceptBids', { eventId, bids: [{ bidId: id, revision: 0 }] });
    await this.settle();
  }

  async book(offer: Offer) {
    await this.accept(offer);
    await offer.organizer.pay(offer.id);
    await offer.provider.call('confirmBooking', { engagementId: offer.id });
  }

  /** Delivers a booking, pays its balance, and has both sides review it. */
  async finish({ id: engagementId, organizer, provider }: Offer, stars: number, text: string) {
    await provider.call('markDelivered', { engagementId });
    await organizer.pay(engagementId);
    await organizer.call('confirmComplete', { engagementId });
    await this.settle();
    await organizer.call('writeReview', { engagementId, stars, text });
    await provider.call('writeReview', {
      engagementId,
      stars: 5,
      text: 'Clear plans and prompt payment.',
    });
    await this.settle();
  }

  /** The organizer speaks first, and the two take turns. */
  async talk({ id: bidId, organizer, provider }: Offer, ...lines: string[]) {
    for (const [turn, text] of lines.entries()) {
      await (turn % 2 ? provider : organizer).call('sendMessage', {
        bidId,
        messageId: newId(),
        text,
      });
    }
  }

  private async findTown(actor: Actor, town: string): Promise<Place> {
    const [found] = await actor.call('searchPlaces', { query: `${town}, Texas`, near: null });
    if (!found) throw new Error(`The place list has no ${town}`);
    return found;
  }
}
