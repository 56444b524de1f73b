import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Place } from '../../../domain/model/place';
import { MenuGroup } from '../../components/Menu';
import { Notice } from '../../components/Notice';
import { Waiting } from '../../components/Waiting';
import type { Live } from '../../hooks/useLive';
import { LookupFailure } from './LookupFailure';
import { PlaceRow } from './PlaceRow';

interface Props {
  suggestions: Live<Place[]>;
  onChoose(place: Place): void;
}

/** The part of a town's label that follows its name. */
const regionOf = ({ city, town }: Place) => town.label.slice(`${city}, `.length);

export function Suggestions({ suggestions, onChoose }: Props) {
  const { t } = useTranslation();
  const { data: places, fresh, refusal } = suggestions;
  if (refusal) return <LookupFailure lookup={suggestions} />;
  if (!places) return <Waiting live={suggestions} />;
  if (places.length === 0)
    return (
      <Notice
        icon="map-search-outline"
        title={t('places.none.title')}
        text={t('places.none.help')}
      />
    );
  return (
    <View role="group" aria-label={t('places.suggestions')} aria-busy={!fresh}>
      <MenuGroup>
        {places.map(place => (
          <PlaceRow
            key={place.placeId}
            icon={place.venue ? 'map-marker-outline' : 'city-variant-outline'}
            title={place.venue ? `${place.venue}, ${place.city}` : place.city}
            subtitle={regionOf(place)}
            onPress={() => onChoose(place)}
          />
        ))}
      </MenuGroup>
    </View>
  );
}
