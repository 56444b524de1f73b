import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';

export interface Connection {
  auth: Auth;
  firestore: Firestore;
  /** The address under which each Cloud Function answers by its name. */
  functionsUrl: string;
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
