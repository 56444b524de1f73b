import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, ScrollView, StyleSheet, View } from 'react-native';
import type { Person } from '../../../domain/model/people';
import { Blank } from '../../components/Blank';
import { createListSpacing } from '../../components/listSpacing';
import { ReportSheet } from '../../components/safety/ReportSheet';
import { StaleNotice, Waiting } from '../../components/Waiting';
import { useFormat } from '../../hooks/useFormat';
import { useOnline } from '../../store/network';
import { usePalette } from '../../theme/scheme';
import { SPACE } from '../../theme/tokens';
import { SentBubble } from './Bubble';
import { DayHeading } from './DayHeading';
import type { Line } from './lines';
import { ReceivedMessage } from './ReceivedMessage';
import { UnsentMessage } from './UnsentMessage';
import { useReadMark } from './useReadMark';
import { useTranscript } from './useTranscript';

/** The messages of a chat, newest at the bottom. Older ones load as it is scrolled up. */
export function Transcript({ bidId, other }: { bidId: string; other: Person }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const online = useOnline();
  const name = useFormat().name(other);
  const { list, lines } = useTranscript(bidId);
  const [reportedId, report] = useState<string>();
  useReadMark(bidId, list.data?.[0]?.sentAt);

  const scroller = useRef<FlatList<Line>>(null);
  const justWritten = lines[0]?.kind === 'unsent' && lines[0].id;
  useEffect(() => {
    if (justWritten) scroller.current?.scrollToOffset({ offset: 0, animated: false });
  }, [justWritten]);

  function renderLine({ item: line }: { item: Line }) {
    if (line.kind === 'day') return <DayHeading at={line.at} />;
    if (line.kind === 'unsent') return <UnsentMessage parcel={line.parcel} />;
    if (line.message.senderId !== other.id) return <SentBubble message={line.message} mine />;
    return <ReceivedMessage message={line.message} name={name} onReport={report} />;
  }

  if (lines.length === 0) {
    const blank = { title: t('chat.empty.title'), help: t('chat.empty.help', { name }) };
    return (
      <ScrollView tabIndex={0} contentContainerStyle={[styles.content, styles.blank]}>
        {list.data ? <Blank icon="message-text-outline" {...blank} /> : <Waiting live={list} />}
      </ScrollView>
    );
  }
  return (
    <>
      {online && list.refusal && (
        <View style={styles.content}>
          <StaleNotice live={list} />
        </View>
      )}
      <FlatList
        {...LIST_SPACING}
        ref={scroller}
        inverted
        tabIndex={0}
        data={lines}
        renderItem={renderLine}
        onEndReached={list.loadMore}
        onEndReachedThreshold={0.3}
        maintainVisibleContentPosition={STAY_PUT}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListFooterComponent={
          list.hasMore && !list.refusal ? (
            <ActivityIndicator aria-label={t('common.loading')} color={palette.primary} />
          ) : null
        }
      />
      {reportedId && (
        <ReportSheet
          target={{ kind: 'message', id: reportedId, bidId }}
          person={other}
          onClose={() => report(undefined)}
        />
      )}
    </>
  );
}

/** A new message scrolls into view only for someone who is not reading further up. */
const STAY_PUT = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };
const LIST_SPACING = createListSpacing(SPACE.s);

const styles = StyleSheet.create({
  content: { padding: SPACE.l },
  blank: { flexGrow: 1 },
});
