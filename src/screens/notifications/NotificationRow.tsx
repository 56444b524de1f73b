import { memo } from 'react';
import { Pressable, Text, View } from 'react-native';
import type { Notification, NotificationType } from '../../../domain/model/notifications';
import { createCardStyle } from '../../components/Card';
import { IconDisc } from '../../components/Icon';
import { useFormat } from '../../hooks/useFormat';
import { useTranslator } from '../../hooks/useTranslator';
import { themedStyles } from '../../theme/scheme';
import { createTextStyle } from '../../theme/styles';
import type { IconName } from '../../theme/symbols';
import { PRESSED, SPACE, type Tone } from '../../theme/tokens';
import { sentenceOf } from './wording';

const LOOKS: Record<NotificationType, [IconName, Tone]> = {
  new_request: ['inbox-arrow-down-outline', 'primary'],
  bid_again: ['refresh', 'primary'],
  new_bid: ['tag-outline', 'primary'],
  bid_revised: ['tag-edit-outline', 'primary'],
  bid_kept: ['tag-check-outline', 'secondary'],
  bid_withdrawn: ['tag-off-outline', 'quiet'],
  bid_declined: ['tag-remove-outline', 'quiet'],
  bid_expired: ['timer-sand-complete', 'quiet'],
  counter_offer: ['swap-horizontal', 'warning'],
  counter_taken: ['thumb-up-outline', 'success'],
  event_moved: ['calendar-sync-outline', 'warning'],
  guests_changed: ['account-group-outline', 'warning'],
  accepted: ['handshake-outline', 'success'],
  confirmed: ['calendar-check-outline', 'success'],
  reconfirm_asked: ['calendar-sync-outline', 'warning'],
  reconfirmed: ['calendar-check-outline', 'success'],
  delivered: ['package-variant-closed-check', 'primary'],
  completed: ['party-popper', 'secondary'],
  cancelled: ['calendar-remove-outline', 'error'],
  reviewed: ['star-outline', 'warning'],
  review_revealed: ['star', 'warning'],
  problem_reported: ['alert-outline', 'error'],
  problem_ended: ['scale-balance', 'secondary'],
  event_confirmed: ['party-popper', 'success'],
  deposit_paid: ['cash-check', 'success'],
  balance_paid: ['cash-check', 'success'],
  deposit_reminder: ['cash-clock', 'warning'],
  balance_reminder: ['cash-clock', 'warning'],
  refunded: ['cash-refund', 'secondary'],
  message: ['message-text-outline', 'primary'],
  listing_moved: ['calendar-sync-outline', 'warning'],
  listing_cancelled: ['calendar-remove-outline', 'error'],
};

interface Props {
  notification: Notification;
  /** How long ago it came, in words, so that the row renders again only when those change. */
  age: string;
  onOpen(notification: Notification): void;
}

export const NotificationRow = memo(function NotificationRow({ notification, age, onOpen }: Props) {
  const t = useTranslator();
  const format = useFormat();
  const styles = useStyles();
  const { type, read, eventTitle, category } = notification;
  const [icon, tone] = LOOKS[type];
  return (
    <Pressable
      role="button"
      onPress={() => onOpen(notification)}
      style={({ pressed }) => [styles.card, pressed && PRESSED]}
    >
      <IconDisc name={icon} tone={tone} />
      <View style={styles.texts}>
        <Text style={read ? styles.readSentence : styles.unreadSentence}>
          {sentenceOf(notification, format)}
        </Text>
        <Text style={styles.subject}>
          {category ? `${eventTitle} · ${t(`common.categories.${category}`)}` : eventTitle}
        </Text>
        <Text style={styles.age}>{age}</Text>
      </View>
      {!read && <View role="img" aria-label={t('notifications.unread')} style={styles.dot} />}
    </Pressable>
  );
});

const useStyles = themedStyles(palette => ({
  card: { ...createCardStyle(palette, SPACE.m), flexDirection: 'row', alignItems: 'flex-start' },
  texts: { flex: 1, gap: SPACE.xs },
  readSentence: createTextStyle(palette.text, 'body'),
  unreadSentence: createTextStyle(palette.text, 'body', 'semibold'),
  subject: createTextStyle(palette.quiet, 'small'),
  age: createTextStyle(palette.quiet, 'caption'),
  dot: { width: 10, height: 10, marginTop: 6, borderRadius: 5, backgroundColor: palette.primary },
}));
