import { documentIn } from './sources';

export const profileById = (userId: string) => documentIn('profiles', userId);
export const providerProfileById = (userId: string) => documentIn('providerProfiles', userId);
