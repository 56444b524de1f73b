import type { Place } from '../../../domain/model/place';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';

/** The whole address, over as many lines as it takes. It can be copied. */
export function FullAddress({ place }: { place: Place }) {
  return (
    <Row top>
      <Icon name="map-marker" size={22} colour="primary" />
      <Text selectable fill>
        {place.formattedAddress}
      </Text>
    </Row>
  );
}
