import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Text } from 'react-native';
import type { Listing } from '../../../domain/model/listings';
import { ListCard } from '../../components/Card';
import { RowAddress } from '../../components/Fact';
import { IconButton } from '../../components/Icon';
import { useFormat } from '../../hooks/useFormat';
import { useTranslator } from '../../hooks/useTranslator';
import { keepListing } from '../../services/api/listings';
import { usePalette } from '../../theme/scheme';
import { getTextStyle } from '../../theme/styles';
import { Cover } from './Cover';
import { Distance } from './Distance';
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
  const open = () => {
    if (!isOver(standing)) keepListing(listing);
    navigation.navigate('Party', { eventId: listing.id });
  };
  return (
    <ListCard
      cover={
        <Cover listing={listing} standing={standing}>
          <Heart listing={listing} />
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
      <Distance to={listing.place} />
    </ListCard>
  );
});

function Heart({ listing }: { listing: Listing }) {
  const t = useTranslator();
  const { interested, toggle } = useInterest(listing);
  return (
    <IconButton
      icon={interested ? 'heart' : 'heart-outline'}
      colour="onFill"
      label={t(interested ? 'parties.unmark' : 'parties.mark')}
      onPress={toggle}
    />
  );
}
