import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Text } from 'react-native';
import type { Listing } from '../../../domain/model/listings';
import { ListCard } from '../../components/Card';
import { Fact, RowAddress } from '../../components/Fact';
import { IconButton } from '../../components/Icon';
import { useFormat } from '../../hooks/useFormat';
import { useMe } from '../../hooks/useMe';
import { keepListing } from '../../services/api/listings';
import { usePalette } from '../../theme/scheme';
import { getTextStyle } from '../../theme/styles';
import { Cover } from './Cover';
import { describeDistance } from './describeDistance';
import { isOver, type Standing } from './standing';
import { useInterest } from './useInterest';

interface Props {
  listing: Listing;
  standing: Standing;
}

export const PartyCard = memo(function PartyCard({ listing, standing }: Props) {
  const navigation = useNavigation();
  const format = useFormat();
  const palette = usePalette();
  const { city } = useMe();
  const { interested, toggle } = useInterest(listing);
  const open = () => {
    if (!isOver(standing)) keepListing(listing);
    navigation.navigate('Party', { eventId: listing.id });
  };
  return (
    <ListCard
      cover={
        <Cover listing={listing} standing={standing}>
          <IconButton
            icon={interested ? 'heart' : 'heart-outline'}
            colour="onFill"
            label={format.t(interested ? 'parties.unmark' : 'parties.mark')}
            onPress={toggle}
          />
        </Cover>
      }
      title={listing.title}
      subtitle={format.when(listing)}
      onPress={open}
    >
      {listing.description && !isOver(standing) ? (
        <Text numberOfLines={2} style={getTextStyle(palette.text, 'small')}>
          {listing.description}
        </Text>
      ) : null}
      <RowAddress address={listing.place.formattedAddress} />
      <Fact icon="navigation-variant-outline">
        {describeDistance(city!, listing.place, format)}
      </Fact>
    </ListCard>
  );
});
