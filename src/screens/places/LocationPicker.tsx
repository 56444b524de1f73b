import { useTranslation } from 'react-i18next';
import { ADDRESS_MAX } from '../../../domain/fields';
import { townOf } from '../../../domain/geo';
import { Blank } from '../../components/Blank';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { TextBox } from '../../components/form/TextField';
import { IconButton } from '../../components/Icon';
import { MenuGroup } from '../../components/Menu';
import { RefusalNotice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useFormat } from '../../hooks/useFormat';
import { AddressCard } from './AddressCard';
import { PinBoard } from './PinBoard';
import { PlaceRow } from './PlaceRow';
import { Suggestions } from './Suggestions';
import { useLocationPicker, type Picker } from './useLocationPicker';

export function LocationPicker() {
  const { t } = useTranslation();
  const picker = useLocationPicker();
  const { search, pinned, locate, leaving, townOnly } = picker;
  const { suggestions } = search;
  return (
    <Screen footer={!search.open && <Confirm picker={picker} />}>
      <SearchBox picker={picker} />
      {search.open ? (
        <Suggestions
          suggestions={
            townOnly ? { ...suggestions, data: suggestions.data?.map(townOf) } : suggestions
          }
          onChoose={picker.choose}
        />
      ) : (
        <>
          <RefusalNotice refusal={locate.refusal} onRetry={locate.run} />
          {pinned.pin ? (
            <>
              <PinBoard pin={pinned.pin} onMovePin={pinned.movePin} locate={locate} />
              <AddressCard picker={picker} />
            </>
          ) : (
            <Start picker={picker} />
          )}
        </>
      )}
      {leaving && (
        <Dialog
          icon="map-marker-off-outline"
          title={t('places.leave.title')}
          consequence={t('places.leave.consequence')}
          confirmLabel={t('places.leave.confirm')}
          cancelLabel={t('places.leave.stay')}
          destructive
          worksOffline
          onConfirm={leaving.leave}
          onClose={leaving.stay}
        />
      )}
    </Screen>
  );
}

function SearchBox({ picker: { search, pinned, townOnly, choose } }: { picker: Picker }) {
  const { t } = useTranslation();
  const format = useFormat();
  const best = search.suggestions.fresh ? search.suggestions.data?.[0] : undefined;
  const tooLong = format.refusal({ code: 'too_long', values: { limit: ADDRESS_MAX } });
  const clear = (
    <IconButton
      icon="close-circle"
      colour="quiet"
      label={t('places.clear')}
      onPress={() => search.setText('')}
    />
  );
  return (
    <TextBox
      label={t('places.search')}
      hideLabel
      icon="magnify"
      placeholder={t(townOnly ? 'places.searchTown' : 'places.searchAddress')}
      value={search.text}
      onChange={search.setText}
      onSubmitEditing={() => best && choose(best)}
      error={search.tooLong ? tooLong : undefined}
      suffix={search.text ? clear : null}
      autoFocus={!pinned.pin}
      autoCorrect={false}
      autoCapitalize="words"
      returnKeyType="search"
    />
  );
}

/** What shows before there is a pin. */
function Start({ picker: { home, locate, choose, townOnly } }: { picker: Picker }) {
  const { t } = useTranslation();
  return (
    <>
      <MenuGroup>
        <PlaceRow
          icon="crosshairs-gps"
          title={t('places.useCurrent')}
          busy={locate.busy}
          onPress={locate.run}
        />
        {home && (
          <PlaceRow
            icon="home-outline"
            title={home.city}
            subtitle={t('places.yourCity')}
            onPress={() => choose(home)}
          />
        )}
      </MenuGroup>
      <Blank
        icon="map-search-outline"
        title={t(townOnly ? 'places.startTown.title' : 'places.startAddress.title')}
        help={t(townOnly ? 'places.startTown.help' : 'places.startAddress.help')}
      />
    </>
  );
}

function Confirm({ picker: { pinned, excess, confirm } }: { picker: Picker }) {
  const { t } = useTranslation();
  const { pin, townLookup } = pinned;
  const obstacle =
    (!pin && t('places.chooseFirst')) ||
    (townLookup?.refusal && t('places.townUnknown')) ||
    (excess > 0 && t('places.shortenFirst'));
  return (
    <Button
      label={t('places.confirm')}
      busy={Boolean(townLookup) && !obstacle}
      disabledBecause={obstacle || null}
      onPress={confirm}
    />
  );
}
