import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
} from 'firebase/auth';
import type { Language } from '../../../domain/model/people';
import { Refused, type RefusalCode } from '../../../domain/refusals';
import { connection } from './connection';
import { inTime, refusalOf } from './failures';

export interface Credentials {
  email: string;
  password: string;
}

const FIELD_AT_FAULT: Partial<Record<RefusalCode, keyof Credentials>> = {
  email_taken: 'email',
  email_invalid: 'email',
  password_weak: 'password',
};

export const watchSignIn = (listener: (accountId: string | null) => void) =>
  onAuthStateChanged(connection().auth, account => listener(account?.uid ?? null));

export async function createSignIn({ email, password }: Credentials): Promise<void> {
  try {
    await inTime(createUserWithEmailAndPassword(connection().auth, email, password));
  } catch (error) {
    const { code } = refusalOf(error);
    throw new Refused(code, { field: FIELD_AT_FAULT[code] });
  }
}

export async function signIn({ email, password }: Credentials): Promise<void> {
  await inTime(signInWithEmailAndPassword(connection().auth, email, password));
}

/** Ends the same way whether or not the address has an account. */
export async function sendResetMail(email: string, language: Language): Promise<void> {
  const { auth } = connection();
  auth.languageCode = language;
  try {
    await inTime(sendPasswordResetEmail(auth, email));
  } catch (error) {
    if ((error as { code?: string }).code !== 'auth/user-not-found') throw error;
  }
}

/** Proves that the account's owner is holding the phone. The new token records when. */
export async function confirmPassword(password: string) {
  const account = connection().auth.currentUser;
  if (!account?.email) throw new Refused('signed_out');
  const credential = EmailAuthProvider.credential(account.email, password);
  try {
    return (await inTime(reauthenticateWithCredential(account, credential))).user;
  } catch (error) {
    const { code } = refusalOf(error);
    if (code === 'wrong_sign_in') throw new Refused('password_wrong', { field: 'password' });
    throw new Refused(code);
  }
}

export async function changePassword(current: string, next: string): Promise<void> {
  await inTime(updatePassword(await confirmPassword(current), next));
}

export const endSignIn = () => signOut(connection().auth);
