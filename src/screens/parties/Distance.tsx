import { distanceKm } from '../../../domain/geo';
import type { Point } from '../../../domain/model/place';
import { Fact } from '../../components/Fact';
import { useFormat } from '../../hooks/useFormat';
import { useMe } from '../../hooks/useMe';
import { useTranslator } from '../../hooks/useTranslator';

const IN_TOWN_KM = 0.1;

/** How far a place is from the centre of the reader's city. */
export function Distance({ to }: { to: Point }) {
  const t = useTranslator();
  const format = useFormat();
  const home = useMe().city!;
  const km = distanceKm(home, to);
  return (
    <Fact icon="navigation-variant-outline">
      {km < IN_TOWN_KM
        ? t('parties.inTown', { town: home.city })
        : t('parties.distance', { distance: format.distance(km), town: home.city })}
    </Fact>
  );
}
