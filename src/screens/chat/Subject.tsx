import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import type { Bid } from '../../../domain/model/bids';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { StatusPill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useMe } from '../../hooks/useMe';
import { themedStyles } from '../../theme/scheme';
import { PRESSED, SPACE, TOUCH_TARGET } from '../../theme/tokens';
import { useBidStatus } from '../requests/useBidStatus';

/** The bid that a chat is about, or the booking that it became, as a link. */
export function Subject({ bid }: { bid: Bid }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const format = useFormat();
  const styles = useStyles();
  const booked = bid.status === 'accepted';
  const status = useBidStatus(bid);

  function open() {
    if (booked) navigation.navigate('EngagementDetail', { engagementId: bid.id });
    else if (bid.ownerId === me.id) navigation.navigate('Offers', { needId: bid.needId });
    else navigation.navigate('RequestDetail', { needId: bid.needId });
  }

  return (
    <Pressable
      role="button"
      onPress={open}
      style={({ pressed }) => [styles.bar, pressed && PRESSED]}
    >
      <Column gap="none" fill>
        <Text size="small" weight="semibold" numberOfLines={1}>
          {bid.event.title}
        </Text>
        <Text size="caption" colour="quiet" numberOfLines={2}>
          {t(booked ? 'chat.subject.booking' : 'chat.subject.bid', {
            category: t(`common.categories.${bid.category}`),
            price: format.money(bid.price, bid.currency),
          })}
        </Text>
      </Column>
      <StatusPill status={status} />
      <Icon name="chevron-right" size={24} />
    </Pressable>
  );
}

const useStyles = themedStyles(palette => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: TOUCH_TARGET,
    paddingVertical: SPACE.s,
    paddingLeft: SPACE.l,
    paddingRight: SPACE.m,
    borderBottomWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
}));
