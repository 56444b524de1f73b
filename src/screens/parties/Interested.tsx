import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Blank } from '../../components/Blank';
import { ChipGroup } from '../../components/Chips';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useNow } from '../../hooks/useNow';
import { PartyCard } from './PartyCard';
import { RefusedInterests } from './RefusedInterests';
import { standingOf } from './standing';
import { TENSES, useInterested } from './useInterested';

export function Interested() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { list, counts, tense, setTense } = useInterested();
  return (
    <Screen fixed>
      <PagedList
        rowsPerScreen={3}
        list={list}
        renderRow={({ listing, state }) => (
          <PartyCard listing={listing} standing={standingOf(listing, now, state)} />
        )}
        header={
          <>
            <RefusedInterests />
            <ChipGroup
              scrolls
              label={t('parties.when')}
              choices={TENSES.map(value => ({
                value,
                label: t(`parties.interested.tenses.${value}`),
                count: counts[value],
              }))}
              value={tense}
              onChange={setTense}
            />
          </>
        }
        blank={
          <Blank
            icon="heart-outline"
            title={t(`parties.interested.blanks.${tense}`)}
            help={t('parties.interested.help')}
            action={{
              label: t('parties.interested.browse'),
              onPress: () => navigation.navigate('Tabs', { screen: 'Parties' }),
            }}
          />
        }
      />
    </Screen>
  );
}
