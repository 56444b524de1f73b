import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Side } from '../../../domain/model/engagements';
import { Blank } from '../../components/Blank';
import { ChipGroup } from '../../components/Chips';
import { PagedList } from '../../components/PagedList';
import { useCounts } from '../../hooks/useCounts';
import { useMe } from '../../hooks/useMe';
import { usePaged } from '../../hooks/usePaged';
import { engagementsOf } from '../../services/api/engagements';
import { BookingRow } from './BookingRow';

/** Where each side's bookings come from. */
const SOURCE_TABS = { organizer: 'MyEvents', provider: 'Requests' } as const;

/** One side's engagements, under counted status chips. */
export function BookingList({ side, header }: { side: Side; header: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lists = engagementsOf(useMe().id, side);
  const [filter, setFilter] = useState<keyof typeof lists>('active');
  const list = usePaged(lists[filter]);
  const counts = useCounts(lists, list);

  const choices = (Object.keys(lists) as (typeof filter)[]).map(value => ({
    value,
    label: t(`bookings.filters.${value}`),
    count: counts[value],
  }));
  const findWork = {
    label: t(`bookings.blank.action.${side}`),
    onPress: () => navigation.navigate('Tabs', { screen: SOURCE_TABS[side] }),
  };
  return (
    <PagedList
      rowsPerScreen={3}
      list={list}
      header={
        <>
          {header}
          <ChipGroup
            scrolls
            label={t('bookings.filtersLabel')}
            choices={choices}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
      renderRow={engagement => <BookingRow engagement={engagement} side={side} />}
      blank={
        <Blank
          icon="calendar-check-outline"
          title={t(`bookings.blank.title.${filter}`)}
          help={t(`bookings.blank.help.${filter === 'active' ? side : filter}`)}
          action={filter === 'active' ? findWork : undefined}
        />
      }
    />
  );
}
