import type { Area } from '../core/handlers';
import { saveProfile } from './saveProfile';
import { signUp } from './signUp';

export const accounts = {
  actions: { saveProfile, signUp },
  jobs: {},
} satisfies Area;
