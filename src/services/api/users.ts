import { caller } from './call';
import { documentIn } from './sources';

export const userById = (userId: string) => documentIn('users', userId);

export const signUp = caller('signUp');
export const saveProfile = caller('saveProfile');
export const deleteAccount = caller('deleteAccount');
export const sendPhoneCode = caller('sendPhoneCode');
export const tryPhoneCode = caller('tryPhoneCode');
export const removePhone = caller('removePhone');
