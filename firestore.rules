rules_version = '2';

// Anything not allowed here is denied. A client writes only the listed fields of its own
// documents; roles, statuses, money and ratings change through Cloud Functions alone.
service cloud.firestore {
  match /databases/{database}/documents {
    function account() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    // A token outlives its account by up to an hour, so the account is checked too.
    function isMember() {
      return request.auth != null && !account().deleted && !account().suspended;
    }

    function isMe(userId) {
      return isMember() && userId == request.auth.uid;
    }

    function isParty(data) {
      return isMe(data.ownerId) || isMe(data.providerId);
    }

    function isVisible(userId) {
      return exists(/databases/$(database)/documents/profiles/$(userId));
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function next() {
      return request.resource.data;
    }

    match /users/{userId} {
      // A closed account can read this much, so that its other devices can say why.
      allow get: if request.auth.uid == userId;
      allow update: if isMe(userId)
        && changesOnly(['language', 'mutedTopics', 'pushToken'])
        && next().language in ['en', 'es']
        && next().mutedTopics is list
        && next().mutedTopics.size() == next().mutedTopics.toSet().size()
        && next().mutedTopics.hasOnly(['requests', 'bids', 'bookings', 'payments', 'messages', 'events'])
        && (next().pushToken == null || (next().pushToken is string && next().pushToken.size() <= 4096));
    }

    match /profiles/{userId} {
      allow get: if isMember();
    }

    match /providerProfiles/{userId} {
      allow get: if isMember();
    }

    match /providerSettings/{userId} {
      allow get: if isMe(userId);
    }

    match /heldSlots/{userId} {
      allow get: if isMe(userId);
    }

    match /earnings/{userId} {
      allow get: if isMe(userId);
    }

    match /blocks/{blockId} {
      allow read: if isMe(resource.data.blockerId);
    }

    match /events/{eventId} {
      allow read: if isMe(resource.data.ownerId);
    }

    // Needs lie under their event, and an organizer also lists their own across events.
    match /{path=**}/needs/{needId} {
      allow read: if isMe(resource.data.ownerId);
    }

    match /timeline/{entryId} {
      allow read: if isMe(resource.data.ownerId);
    }

    match /listings/{eventId} {
      allow read: if isMember();
    }

    match /interests/{interestId} {
      allow read: if isMe(resource.data.seekerId);
    }

    match /matches/{matchId} {
      allow read: if isMe(resource.data.providerId);
      allow update: if isMe(resource.data.providerId)
        && changesOnly(['seen', 'dismissed'])
        && next().seen is bool
        && next().dismissed is bool;
    }

    match /bids/{bidId} {
      allow read: if isParty(resource.data);
    }

    match /engagements/{bidId} {
      allow read: if isParty(resource.data);

      // The thread opens with the bid, before any engagement exists.
      match /messages/{messageId} {
        allow read: if isParty(get(/databases/$(database)/documents/bids/$(bidId)).data);
      }
    }

    match /threads/{threadId} {
      allow read: if isMe(resource.data.userId);
      allow update: if isMe(resource.data.userId)
        && changesOnly(['unreadCount'])
        && next().unreadCount == 0;
    }

    match /payments/{paymentId} {
      allow read: if isParty(resource.data);
    }

    match /reviews/{reviewId} {
      allow read: if isMe(resource.data.fromId)
        || (isMember() && resource.data.revealed == true && isVisible(resource.data.toId));
    }

    match /albums/{albumId} {
      allow read: if isMember() && isVisible(resource.data.ownerId);
    }

    match /photos/{photoId} {
      allow read: if isMember() && isVisible(resource.data.ownerId);
    }

    match /notifications/{notificationId} {
      allow read: if isMe(resource.data.userId);
      allow update: if isMe(resource.data.userId) && changesOnly(['read']) && next().read is bool;
    }
  }
}
