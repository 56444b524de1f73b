import {
  collection,
  doc,
  getDoc,
  onSnapshot,
  orderBy,
  query,
  updateDoc,
  where,
} from 'firebase/firestore';
import { Linking, Platform } from 'react-native';
import { TOPIC_OF, type Notification } from '../../domain/model/notifications';
import type { User } from '../../domain/model/people';
import type { Connection } from '../../src/services/api/connection';
import type { PushService } from '../../src/services/PushService';

/** A push that cannot be delivered is lost, as a real one is. The in-app list still has it. */
const lose = () => {};

const tokenFor = (userId: string) => `local-${Platform.OS}-${userId}`;

/**
 * Delivers new entries of the notifications collection as pushes. There is no system tray to tap:
 * the link `bunting://?push=ID`, or `/?push=ID` in a browser, plays a tap on that notification.
 */
export function localPush(
  connection: Connection,
  isDenied: (permission: 'notifications') => boolean,
): PushService {
  const read = async <Doc>(path: string) =>
    (await getDoc(doc(connection.firestore, path))).data() as Doc | undefined;

  async function isWanted({ userId, type }: Notification) {
    if (isDenied('notifications')) return false;
    const user = await read<User>(`users/${userId}`);
    return user?.pushToken === tokenFor(userId) && !user.mutedTopics.includes(TOPIC_OF[type]);
  }

  function watchNew(userId: string, since: number, deliver: (notification: Notification) => void) {
    const arriving = query(
      collection(connection.firestore, 'notifications'),
      where('userId', '==', userId),
      where('read', '==', false),
      where('createdAt', '>', since),
      orderBy('createdAt', 'desc'),
    );
    return onSnapshot(
      arriving,
      snapshot => {
        for (const change of snapshot.docChanges().reverse()) {
          if (change.type === 'removed') continue;
          const notification = change.doc.data() as Notification;
          isWanted(notification).then(wanted => wanted && deliver(notification), lose);
        }
      },
      lose,
    );
  }

  const signedInId = () =>
    connection.auth.authStateReady().then(() => connection.auth.currentUser?.uid);

  return {
    async register() {
      if (isDenied('notifications')) return 'denied';
      const userId = await signedInId();
      if (userId)
        await updateDoc(doc(connection.firestore, 'users', userId), {
          pushToken: tokenFor(userId),
        });
      return 'granted';
    },

    onMessage(listener) {
      const since = Date.now();
      const delivered = new Set<string>();
      // An entry also changes when its copy of a name does. Only a new time makes it news.
      const deliverOnce = (notification: Notification) => {
        const push = `${notification.id} ${notification.createdAt}`;
        if (!delivered.has(push)) listener(notification);
        delivered.add(push);
      };
      const watching = signedInId().then(id => (id ? watchNew(id, since, deliverOnce) : null));
      return () => void watching.then(stop => stop?.());
    },

    onOpen(listener) {
      const tap = (url: string | null | undefined) => {
        const [, id] = /[?&]push=([\w-]+)/.exec(url ?? '') ?? [];
        if (id)
          read<Notification>(`notifications/${id}`).then(found => found && listener(found), lose);
      };
      void Linking.getInitialURL().then(tap);
      const subscription = Linking.addEventListener('url', ({ url }) => tap(url));
      return () => subscription.remove();
    },
  };
}
