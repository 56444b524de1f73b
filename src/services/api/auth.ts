import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { connection } from './connection';
import { inTime } from './failures';

export interface Credentials {
  email: string;
  password: string;
}

export const watchSignIn = (listener: (accountId: string | null) => void) =>
  onAuthStateChanged(connection().auth, account => listener(account?.uid ?? null));

export async function createSignIn({ email, password }: Credentials): Promise<void> {
  await inTime(createUserWithEmailAndPassword(connection().auth, email, password));
}

export async function signIn({ email, password }: Credentials): Promise<void> {
  await inTime(signInWithEmailAndPassword(connection().auth, email, password));
}

export const endSignIn = () => signOut(connection().auth);
