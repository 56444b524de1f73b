import { useTranslation } from 'react-i18next';
import { ADDRESS_MAX } from '../../../domain/fields';
import { Card } from '../../components/Card';
import { TextBox } from '../../components/form/TextField';
import { Text } from '../../components/Text';
import { FullAddress } from './FullAddress';
import { LookupFailure } from './LookupFailure';
import type { Picker } from './useLocationPicker';

/** The address that Confirm will hand back, and its venue line. */
export function AddressCard({ picker: { place, pinned, townOnly, excess } }: { picker: Picker }) {
  const { t } = useTranslation();
  return (
    <Card>
      {pinned.townLookup?.refusal ? (
        <LookupFailure lookup={pinned.townLookup} />
      ) : place ? (
        <FullAddress place={place} />
      ) : (
        <Text colour="quiet">{t('places.findingTown')}</Text>
      )}
      {townOnly ? (
        <Text size="small" colour="quiet">
          {t('places.townOnly')}
        </Text>
      ) : (
        <TextBox
          label={t('places.venue')}
          placeholder={t('places.venueExample')}
          value={pinned.venue}
          onChange={pinned.setVenue}
          error={excess ? t('places.tooLong', { count: excess, limit: ADDRESS_MAX }) : undefined}
          autoCapitalize="words"
          multiline
          lines={2}
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
        />
      )}
    </Card>
  );
}
