import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { Notice } from '../../components/Notice';
import { Loaded, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useMe } from '../../hooks/useMe';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/params';
import { PlaceCard } from '../places/PlaceCard';
import { Cover } from './Cover';
import { describeDistance } from './describeDistance';
import { HostCard } from './HostCard';
import { RefusedInterests } from './RefusedInterests';
import { isOver, standingOf } from './standing';
import { useInterest } from './useInterest';
import { useParty, type KnownParty } from './useParty';

export function Party({ route }: ScreenProps<'Party'>) {
  const { t } = useTranslation();
  const gone = { title: t('parties.page.gone.title'), help: t('parties.page.gone.help') };
  return (
    <Loaded live={useParty(route.params.eventId)} gone={gone}>
      {({ listing, state }) => <PartyPage listing={listing} state={state} />}
    </Loaded>
  );
}

function PartyPage({ listing, state }: KnownParty) {
  const { t } = useTranslation();
  const format = useFormat();
  const { role, city } = useMe();
  const standing = standingOf(listing, useNow(), state);
  const { interested, toggle } = useInterest(listing);
  const over = isOver(standing);
  const mayToggle = role === 'seeker' && (interested || !over);

  return (
    <Screen
      footer={
        mayToggle && (
          <Button
            kind={interested ? 'outlined' : 'filled'}
            icon={interested ? 'heart' : 'heart-outline'}
            label={t(interested ? 'parties.unmark' : 'parties.mark')}
            onPress={toggle}
          />
        )
      }
    >
      <RefusedInterests eventId={listing.id} />
      <Card>
        <Cover listing={listing} standing={standing} />
        <Text role="heading" aria-level={2} size="title">
          {listing.title}
        </Text>
        <Fact icon="calendar-clock-outline">{format.when(listing)}</Fact>
        <Fact icon="navigation-variant-outline">
          {describeDistance(city!, listing.place, format)}
        </Fact>
        {over && <Notice tone="warning" text={t(`parties.page.over.${standing}`)} />}
        {interested && !over && (
          <Notice tone="success" icon="bell-check-outline" text={t('parties.page.following')} />
        )}
      </Card>
      {listing.description && !over ? (
        <Card title={t('parties.page.about')}>
          <Text selectable>{listing.description}</Text>
        </Card>
      ) : null}
      <PlaceCard place={listing.place} withMap={!over} />
      <HostCard listing={listing} />
    </Screen>
  );
}
