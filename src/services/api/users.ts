import { caller } from './call';
import { resubscribeOnRevocation } from './revocations';
import { documentIn } from './sources';

/** The commit that suspends or deletes an account also revokes all of its other listeners. */
export const userById = (userId: string) => resubscribeOnRevocation(documentIn('users', userId));

export const signUp = caller('signUp');
export const saveProfile = caller('saveProfile');
export const deleteAccount = caller('deleteAccount');
export const sendPhoneCode = caller('sendPhoneCode');
export const tryPhoneCode = caller('tryPhoneCode');
export const removePhone = caller('removePhone');
