import type { Notification } from '../../domain/model/notifications';

type Unsubscribe = () => void;

/** The operator's push service. */
export interface PushService {
  /** Asks for permission, and stores this device's token in `users.pushToken` if it is given. */
  register(): Promise<'granted' | 'denied'>;
  /** Reports a push that arrives while the app is in front. */
  onMessage(listener: (notification: Notification) => void): Unsubscribe;
  /** Reports a tap on a push, including the one that started the app. */
  onOpen(listener: (notification: Notification) => void): Unsubscribe;
}
