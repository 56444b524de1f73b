import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { PublishedNeed } from '../../../domain/model/events';
import { Blank } from '../../components/Blank';

/** How far a need without offers has reached, and what would help when that is nobody. */
export function NoOffers({
  need: { status, reach, budgetCap, event, eventId },
}: {
  need: PublishedNeed;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (status !== 'open')
    return (
      <Blank
        icon="tag-off-outline"
        title={t('offers.none.closed')}
        help={t('refusals.need_closed')}
      />
    );
  if (reach === 0) {
    return (
      <Blank
        icon="account-search-outline"
        title={t('events.need.noReach')}
        help={t(budgetCap === null ? 'events.need.noneInArea' : 'events.need.noneWithinCap', {
          city: event.place.city,
        })}
        action={{
          label: t('offers.none.edit'),
          onPress: () => navigation.navigate('EventEditor', { eventId }),
        }}
      />
    );
  }
  return (
    <Blank
      icon="tag-multiple-outline"
      title={t('offers.none.yet')}
      help={reach === null ? t('offers.none.matching') : t('offers.none.reach', { count: reach })}
    />
  );
}
