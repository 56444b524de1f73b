import type * as v from 'valibot';
import { accountActions, type AccountRefusal } from './accounts';
import { assistantActions } from './assistant';
import { bidActions, type BidRefusal } from './bids';
import { chatActions, type ChatRefusal } from './chat';
import type { ActionRow, Endpoint } from './define';
import { engagementActions, type EngagementRefusal } from './engagements';
import { eventActions, type EventRefusal } from './events';
import { notificationActions } from './notifications';
import { offerActions, type OfferRefusal } from './offers';
import { paymentActions, type PaymentRefusal } from './payments';
import { photoActions, type PhotoRefusal } from './photos';
import { placeActions, type PlaceRefusal } from './places';

/** Everything the app can ask of the server: who may ask, with what input, for what result. */
export const ACTIONS = {
  ...accountActions,
  ...assistantActions,
  ...bidActions,
  ...chatActions,
  ...engagementActions,
  ...eventActions,
  ...notificationActions,
  ...offerActions,
  ...paymentActions,
  ...photoActions,
  ...placeActions,
};

export type AreaRefusal =
  | AccountRefusal
  | BidRefusal
  | ChatRefusal
  | EngagementRefusal
  | EventRefusal
  | OfferRefusal
  | PaymentRefusal
  | PhotoRefusal
  | PlaceRefusal;

export type ActionName = keyof typeof ACTIONS;
export type InputOf<Name extends ActionName> = v.InferOutput<(typeof ACTIONS)[Name]['input']>;
export type ResultOf<Name extends ActionName> =
  (typeof ACTIONS)[Name] extends ActionRow<v.GenericSchema, infer Result> ? Result : never;

/** What travels to a callable. A repeated `requestId` gets the first result and changes nothing. */
export interface ActionRequest<Name extends ActionName = ActionName> {
  action: Name;
  input: InputOf<Name>;
  requestId: string;
}

export const endpointOf = (name: ActionName): Endpoint => ACTIONS[name].endpoint ?? 'marketplace';
