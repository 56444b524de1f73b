/** Where notifications and `bunting://` links lead. The app's routes are built from these. */
export const linkTo = {
  event: (eventId: string) => `events/${eventId}`,
  offers: (needId: string) => `offers/${needId}`,
  request: (needId: string) => `requests/${needId}`,
  engagement: (engagementId: string) => `bookings/${engagementId}`,
  chat: (bidId: string) => `messages/${bidId}`,
  profile: (userId: string) => `people/${userId}`,
  listing: (eventId: string) => `parties/${eventId}`,
};
