import { accounts } from './accounts';
import { assistant } from './assistant';
import { bids } from './bids';
import { chat } from './chat';
import { engagements } from './engagements';
import { events } from './events';
import { listings } from './listings';
import { mail } from './mail';
import { matching } from './matching';
import { notifications } from './notifications';
import { offers } from './offers';
import { payments } from './payments';
import { photos } from './photos';
import { places } from './places';
import type { Handlers } from './core/handlers';
import type { JobHandlers } from './jobs/kinds';

export const HANDLERS: Handlers = {
  ...accounts.actions,
  ...assistant.actions,
  ...bids.actions,
  ...chat.actions,
  ...engagements.actions,
  ...events.actions,
  ...listings.actions,
  ...mail.actions,
  ...matching.actions,
  ...notifications.actions,
  ...offers.actions,
  ...payments.actions,
  ...photos.actions,
  ...places.actions,
};

export const JOBS: JobHandlers = {
  ...accounts.jobs,
  ...assistant.jobs,
  ...bids.jobs,
  ...chat.jobs,
  ...engagements.jobs,
  ...events.jobs,
  ...listings.jobs,
  ...mail.jobs,
  ...matching.jobs,
  ...notifications.jobs,
  ...offers.jobs,
  ...payments.jobs,
  ...photos.jobs,
  ...places.jobs,
};
