import { useTranslation } from 'react-i18next';
import { Blank } from '../../components/Blank';
import { ChipGroup } from '../../components/Chips';
import { Column } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { PartyCard } from './PartyCard';
import { RADII_KM, setRadius, useRadius } from './radius';
import { RadiusPicker } from './RadiusPicker';
import { RefusedInterests } from './RefusedInterests';
import { standingOf } from './standing';
import { useParties } from './useParties';

export function Parties() {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const radiusKm = useRadius();
  const { list, periods, period, setPeriod } = useParties(radiusKm);

  const wider = RADII_KM.find(km => km > radiusKm);
  const showAll = { label: t('parties.blank.showAll'), onPress: () => setPeriod('all') };
  const widen = (km: number) => ({
    label: t('parties.blank.widen', { distance: format.distance(km) }),
    onPress: () => setRadius(km),
  });

  return (
    <Screen fixed>
      <PagedList
        rowsPerScreen={3}
        list={list}
        renderRow={listing => <PartyCard listing={listing} standing={standingOf(listing, now)} />}
        header={
          <>
            <RefusedInterests />
            <Column gap="none">
              <RadiusPicker />
              <ChipGroup
                scrolls
                label={t('parties.when')}
                choices={periods.map(chip => ({
                  ...chip,
                  label: t(`parties.periods.${chip.value}`),
                }))}
                value={period}
                onChange={setPeriod}
              />
            </Column>
          </>
        }
        blank={
          <Blank
            icon="party-popper"
            title={t(`parties.blank.titles.${period}`)}
            help={t('parties.blank.help', { distance: format.distance(radiusKm) })}
            action={period !== 'all' ? showAll : wider ? widen(wider) : undefined}
          />
        }
      />
    </Screen>
  );
}
