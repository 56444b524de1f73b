import type { Area } from '../core/handlers';
import { refreshPerson } from './copies';
import { removePhone, sendPhoneCode, tryPhoneCode } from './phone';
import { saveProfile } from './saveProfile';
import { signUp } from './signUp';

export const accounts = {
  actions: { removePhone, saveProfile, sendPhoneCode, signUp, tryPhoneCode },
  jobs: { refreshPerson },
} satisfies Area;
