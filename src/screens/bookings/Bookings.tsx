import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Side } from '../../../domain/model/engagements';
import { isOrganizer } from '../../../domain/roles';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { useMe } from '../../hooks/useMe';
import { MyBids } from '../requests/MyBids';
import { BookingList } from './BookingList';
import { Segments } from './Segments';

type Section = Side | 'bids';
const PROVIDER_SECTIONS: Section[] = ['provider', 'bids'];

export function Bookings() {
  const { t } = useTranslation();
  const { role, hasProviderProfile } = useMe();
  const organizes = isOrganizer(role);
  const [section, setSection] = useState<Section>(organizes ? 'organizer' : 'provider');
  const sections: Section[] = organizes ? ['organizer', ...PROVIDER_SECTIONS] : PROVIDER_SECTIONS;
  const header = section !== 'organizer' && <ProviderTools />;
  return (
    <Screen fixed>
      {hasProviderProfile && (
        <Segments
          label={t('bookings.sectionsLabel')}
          choices={sections.map(value => ({ value, label: t(`bookings.sections.${value}`) }))}
          value={section}
          onChange={setSection}
        />
      )}
      {section === 'bids' ? (
        <MyBids header={header} />
      ) : (
        <BookingList key={section} side={section} header={header} />
      )}
    </Screen>
  );
}

function ProviderTools() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row wrap>
      <Button
        compact
        kind="outlined"
        icon="calendar-month-outline"
        label={t('bookings.calendar')}
        onPress={() => navigation.navigate('Calendar')}
      />
      <Button
        compact
        kind="outlined"
        icon="wallet-outline"
        label={t('bookings.earnings')}
        onPress={() => navigation.navigate('Earnings')}
      />
    </Row>
  );
}
