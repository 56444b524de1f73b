import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../../components/Chips';
import { Row } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useMe } from '../../hooks/useMe';
import { RADII_KM, setRadius, useRadius } from './radius';

/** Says how far the list reaches, and opens a sheet that changes it. */
export function RadiusPicker() {
  const { t } = useTranslation();
  const format = useFormat();
  const town = useMe().city?.city;
  const radiusKm = useRadius();
  const [open, setOpen] = useState(false);
  const choose = (km: number) => {
    setRadius(km);
    setOpen(false);
  };
  return (
    <Row>
      <Chip
        icon="map-marker-radius-outline"
        label={t('parties.radius.within', { distance: format.distance(radiusKm), town })}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('parties.radius.title')} onClose={() => setOpen(false)}>
          <Text size="small" colour="quiet">
            {t('parties.radius.help', { town })}
          </Text>
          <ChipGroup
            label={t('parties.radius.title')}
            choices={RADII_KM.map(km => ({ value: km, label: format.distance(km) }))}
            value={radiusKm}
            onChange={choose}
          />
        </Sheet>
      )}
    </Row>
  );
}
