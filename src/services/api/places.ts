import { caller } from './call';

export const searchPlaces = caller('searchPlaces');
export const townsAround = caller('townsAround');
