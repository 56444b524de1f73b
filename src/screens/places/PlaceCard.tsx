import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Place } from '../../../domain/model/place';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FullAddress } from './FullAddress';
import { MapFrame } from './MapFrame';

interface Props {
  place: Place;
  /** Shows the map from the start. Otherwise it loads on request. */
  withMap?: boolean;
  /** Goes under the address. */
  children?: ReactNode;
}

export function PlaceCard({ place, withMap = false, children }: Props) {
  const { t } = useTranslation();
  const [mapShown, setMapShown] = useState(withMap);
  return (
    <Card title={t('places.location')}>
      <FullAddress place={place} />
      {children}
      {mapShown ? (
        <MapFrame pin={place} label={t('places.mapOf', { town: place.city })} />
      ) : (
        <Button
          kind="outlined"
          icon="map-outline"
          label={t('places.showMap')}
          onPress={() => setMapShown(true)}
        />
      )}
    </Card>
  );
}
