import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isProvider } from '../../../domain/roles';
import { ActionButton } from '../../components/ActionButton';
import { Blank } from '../../components/Blank';
import { ChipGroup } from '../../components/Chips';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useMe } from '../../hooks/useMe';
import { setPaused } from '../../services/api/providerSettings';
import { NeedsYourAction } from '../todo/NeedsYourAction';
import { useTasks } from '../todo/useTasks';
import { ProvidersOnly } from './ProvidersOnly';
import { RequestRow } from './RequestRow';
import { QuickBidSheet } from './templates/QuickBidSheet';
import { useRequests } from './useRequests';
import { useWorkload } from './useWorkload';

export function Requests() {
  return (
    <ProvidersOnly>
      <MatchedRequests />
    </ProvidersOnly>
  );
}

function MatchedRequests() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isHome = isProvider(useMe().role);
  const todo = useTasks({ isEnabled: isHome });
  const { requests, filters, paused } = useRequests();
  const { templates, getClash } = useWorkload();
  const [quickBidId, setQuickBidId] = useState<string | null>(null);
  const quickBidOn = requests.data?.find(({ id }) => id === quickBidId);

  const blank =
    filters.value === 'all' ? (
      <Blank
        icon="inbox-outline"
        title={t('requests.none.title')}
        help={t('requests.none.help')}
        action={{
          label: t('requests.none.action'),
          onPress: () => navigation.navigate('EditProfile'),
        }}
      />
    ) : (
      <Blank
        icon="filter-outline"
        title={t('requests.noneHere.title')}
        help={t(`requests.noneHere.help.${filters.value}`)}
        action={{ label: t('requests.noneHere.action'), onPress: () => filters.onChange('all') }}
      />
    );

  return (
    <Screen fixed>
      <PagedList
        rowsPerScreen={todo.tasks.length > 0 ? 2 : 3}
        list={requests}
        blank={blank}
        header={
          <>
            <NeedsYourAction {...todo} />
            {paused && <PausedNotice />}
            <ChipGroup scrolls label={t('requests.filter')} {...filters} />
          </>
        }
        renderRow={request => (
          <RequestRow
            request={request}
            clash={getClash(request)}
            onQuickBid={templates.length > 0 ? setQuickBidId : undefined}
          />
        )}
      />
      {quickBidOn && (
        <QuickBidSheet
          request={quickBidOn}
          clash={getClash(quickBidOn)}
          templates={templates}
          onClose={() => setQuickBidId(null)}
        />
      )}
    </Screen>
  );
}

function PausedNotice() {
  const { t } = useTranslation();
  const resume = useAction(() => setPaused({ paused: false }));
  return (
    <Notice
      tone="warning"
      icon="pause-circle-outline"
      title={t('requests.paused.title')}
      text={t('requests.paused.text')}
    >
      <ActionButton kind="outlined" label={t('requests.paused.resume')} action={resume} />
    </Notice>
  );
}
