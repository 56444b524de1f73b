import { useTranslation } from 'react-i18next';
import { datesDiffer, placesDiffer } from '../../../domain/eventViews';
import type { WhenAndWhere } from '../../../domain/model/events';
import { Fact } from '../../components/Fact';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import type { IconName } from '../../theme/symbols';

/** An event's earlier date and place beside the present ones. Put it in a card or a notice. */
export function WhatChanged({ before, now }: { before: WhenAndWhere; now: WhenAndWhere }) {
  const { t } = useTranslation();
  const format = useFormat();
  const newDates = datesDiffer(before, now);
  const newPlace = placesDiffer(before, now);
  const newAddress = before.place.formattedAddress !== now.place.formattedAddress;
  return (
    <Column>
      {newDates && (
        <Change icon="calendar-outline" was={format.when(before)} now={format.when(now)} />
      )}
      {newAddress && (
        <Change
          icon="map-marker-outline"
          was={before.place.formattedAddress}
          now={now.place.formattedAddress}
        />
      )}
      {newPlace && !newAddress && (
        <Fact icon="map-marker-outline">{t('requests.changes.pinMoved')}</Fact>
      )}
      {!newDates && !newPlace && (
        <Fact icon="map-marker-outline">
          {t('requests.changes.unseen', { town: now.place.city })}
        </Fact>
      )}
    </Column>
  );
}

function Change({ icon, was, now }: { icon: IconName; was: string; now: string }) {
  const { t } = useTranslation();
  return (
    <Row top>
      <Icon name={icon} />
      <Column gap="none" fill>
        <Text size="small">{t('requests.changes.was', { was })}</Text>
        <Text size="small" weight="semibold">
          {t('requests.changes.now', { now })}
        </Text>
      </Column>
    </Row>
  );
}
