import type { Area } from '../core/handlers';
import { report } from '../safety/reports';
import { setBlocked } from '../safety/setBlocked';
import { closeAccount } from './closeAccount';
import { refreshPerson, refreshReputation } from './copies';
import { removePhone, sendPhoneCode, tryPhoneCode } from './phone';
import { saveProfile } from './saveProfile';
import { signUp } from './signUp';
import { deleteAccount } from './standing';

export const accounts = {
  actions: {
    deleteAccount,
    removePhone,
    report,
    saveProfile,
    sendPhoneCode,
    setBlocked,
    signUp,
    tryPhoneCode,
  },
  jobs: { closeAccount, refreshPerson, refreshReputation },
} satisfies Area;
