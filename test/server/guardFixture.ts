import { pick } from 'es-toolkit';
import { Actor } from '../../dev/actors';
import { COMMANDS } from '../../functions/src/operator/commands';
import { ONE_PIXEL_GIF } from '../model/commands/photos';

/** A private event with a draft, a booking, a payment, a message and a photo of two other people. */
export async function arrangeResources(market) {
  const booking = await market.booking();
  const { organizer, provider, event, engagementId } = booking;
  const { paymentId } = await organizer.call('createIntent', { engagementId });
  await organizer.call('saveDraft', { eventId: 'draft', plan: event.plan });
  await provider.call('sendMessage', { bidId: engagementId, messageId: 'message', text: 'Hello' });
  await provider.call('createAlbum', { albumId: 'album', title: 'Weddings' });
  await provider.call('uploadPhoto', { photoId: 'photo', albumId: 'album', base64: ONE_PIXEL_GIF });
  return { ...booking, paymentId };
}

/** Callers whose accounts are in each state that restricts what they may do. */
export async function arrangeRestrictedCallers(market) {
  const [deleted, suspended] = [await market.join('planner'), await market.join('planner')];
  await deleted.call('deleteAccount', {});
  await COMMANDS.suspend.run(market.backend, suspended.id);
  const account = { displayName: 'New planner', role: 'planner', language: 'en' };
  const withoutProfile = await Actor.signUp(market.backend, 'new@example.com', account);
  return { deleted, suspended, withoutProfile };
}

/** A well-formed input for every action. Each id in it names one of the arranged resources. */
export function createValidInputs({ provider, event, bid, engagementId, paymentId }) {
  const { id: eventId, needId, plan } = event;
  const bidId = bid.id;
  const offer = pick(bid, [
    'eventRevision',
    'price',
    'currency',
    'availableFrom',
    'availableTo',
    'terms',
  ]);
  const bids = [{ bidId, revision: 0 }];
  const point = pick(event.place, ['lat', 'lng']);
  const cancellation = { reason: 'other', note: '' };
  return {
    signUp: { displayName: 'Olive', role: 'owner', language: 'en' },
    saveProfile: provider.profile,
    deleteAccount: {},
    sendPhoneCode: { phone: '+15125550100' },
    tryPhoneCode: { code: '123456' },
    removePhone: {},
    report: { target: { kind: 'message', id: 'message', bidId }, reason: 'spam', note: '' },
    setBlocked: { userId: provider.id, blocked: true },

    submitBid: { bidId: 'newBid', needId, ...offer },
    reviseBid: { bidId, ...offer },
    keepBid: { bidId, eventRevision: 0 },
    withdrawBid: { bidId },
    setPaused: { paused: true },
    setCapacity: { capacity: 2 },
    setDaysBlocked: { days: ['2031-06-14'], blocked: true },
    saveTemplate: {
      templateId: 'template',
      name: 'Buffet',
      pricing: 'flat',
      amount: 900_00,
      currency: 'USD',
      terms: '',
    },
    deleteTemplate: { templateId: 'template' },
    sendMessage: { bidId, messageId: 'newMessage', text: 'Hello' },

    confirmBooking: { engagementId },
    reconfirm: { engagementId, eventRevision: 0 },
    markDelivered: { engagementId },
    confirmComplete: { engagementId },
    cancelEngagement: { engagementId, ...cancellation },
    writeReview: { engagementId, stars: 5, text: '' },
    reportProblem: { engagementId, text: 'Nobody came on the day.' },
    withdrawProblem: { engagementId },
    concedeProblem: { engagementId },

    saveDraft: { eventId: 'draft', plan },
    deleteDraft: { eventId: 'draft' },
    publishEvent: { eventId: 'draft', plan },
    editEvent: { eventId, plan, removedKeys: ['n1'] },
    closeNeed: { needId },
    cancelEvent: { eventId, ...cancellation },
    completeEvent: { eventId },
    markAllRead: { upTo: event.startAt },

    acceptBids: { eventId, bids },
    declineBid: { bidId },
    proposePrice: { bidId, revision: 0, price: 900_00 },
    markBidsSeen: { bids },

    createIntent: { engagementId },
    confirmPayment: { paymentId },
    startPayoutSetup: {},
    getPayoutAccount: {},
    exportCalendar: { engagementId },
    exportEventPayments: { eventId },
    exportEarnings: {},

    setAvatar: { base64: ONE_PIXEL_GIF },
    removeAvatar: {},
    uploadPhoto: { photoId: 'newPhoto', albumId: 'album', base64: ONE_PIXEL_GIF },
    movePhoto: { photoId: 'photo', albumId: null },
    deletePhoto: { photoId: 'photo' },
    createAlbum: { albumId: 'album', title: 'Galas' },
    renameAlbum: { albumId: 'album', title: 'Galas' },
    deleteAlbum: { albumId: 'album', photos: 'delete' },

    searchPlaces: { query: 'Austin', near: point },
    townsAround: point,
    setInterest: { eventId, interested: true },
    askAssistant: { message: 'A wedding for 80', language: 'en', draft: null },
  };
}
