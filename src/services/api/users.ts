import { caller } from './call';
import { documentIn } from './sources';

export const userById = (userId: string) => documentIn('users', userId);

export const signUp = caller('signUp');
