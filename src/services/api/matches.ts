import { matchId } from '../../../domain/model/bids';
import { documentIn, listIn, type Filter } from './sources';

export const requestFor = (providerId: string, needId: string) =>
  documentIn('matches', matchId(needId, providerId));

/** A provider's open requests under each filter of the list. */
export function requestLists(providerId: string, soonUntil: number, nearKm: number) {
  const open = (dismissed: boolean, ...more: Filter[]): Filter[] => [
    ['providerId', '==', providerId],
    ['open', '==', true],
    ['dismissed', '==', dismissed],
    ...more,
  ];
  return {
    all: listIn('matches', open(false), ['createdAt', 'desc']),
    new: listIn('matches', open(false, ['seen', '==', false]), ['createdAt', 'desc']),
    soon: listIn('matches', open(false, ['event.startAt', '<', soonUntil]), [
      'event.startAt',
      'asc',
    ]),
    near: listIn('matches', open(false, ['distanceKm', '<=', nearKm]), ['distanceKm', 'asc']),
    dismissed: listIn('matches', open(true), ['createdAt', 'desc']),
  };
}
