import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';

export interface Connection {
  auth: Auth;
  firestore: Firestore;
  /** The address under which each Cloud Function answers by its name. */
  functionsUrl: string;
}

export function openConnection(
  options: FirebaseOptions,
  persistence: Persistence,
  functionsUrl: string,
): Connection {
  const app = initializeApp(options);
  return { auth: initializeAuth(app, { persistence }), firestore: getFirestore(app), functionsUrl };
}

let current: Connection | undefined;

export function connect(connection: Connection): void {
  current = connection;
}

export function connection(): Connection {
  if (!current) throw new Error('The app has not been handed a Firebase connection');
  return current;
}

/** The address of a function, or of a path that one serves, such as a stored picture's. */
export const addressOf = (path: string) => `${connection().functionsUrl}/${path}`;
