import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';

interface Clients {
  auth: Auth;
  firestore: Firestore;
}

export interface Connection extends Clients {
  /** The address under which each Cloud Function answers by its name. */
  functionsUrl: string;
}

export function initializeClients(options: FirebaseOptions, persistence: Persistence): Clients {
  const app = initializeApp(options);
  return { auth: initializeAuth(app, { persistence }), firestore: getFirestore(app) };
}

/** `createClients` runs on first use, so that launching the app does not evaluate the Firebase SDK. */
export function createConnection(functionsUrl: string, createClients: () => Clients): Connection {
  let clients: Clients | undefined;
  const getClients = () => (clients ??= createClients());
  return {
    functionsUrl,
    get auth() {
      return getClients().auth;
    },
    get firestore() {
      return getClients().firestore;
    },
  };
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
