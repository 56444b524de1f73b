import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, useWindowDimensions } from 'react-native';
import type { Bid } from '../../../../domain/model/bids';
import type { PublishedNeed } from '../../../../domain/model/events';
import type { Person } from '../../../../domain/model/people';
import { whyClosed } from '../../../../domain/offers';
import { Avatar } from '../../../components/Avatar';
import { Column, Row } from '../../../components/Layout';
import { Loaded, Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useNow } from '../../../hooks/useNow';
import type { ScreenProps } from '../../../navigation/params';
import { themedStyles } from '../../../theme/scheme';
import { PRESSED, SPACE } from '../../../theme/tokens';
import { AcceptDialog } from '../AcceptDialog';
import { AcceptButton, type Answer } from '../OfferActions';
import { OfferMarks } from '../OfferMarks';
import { useMarkSeen } from '../useMarkSeen';
import { aspectsOf, type Aspect } from './aspects';
import { useCompared } from './useCompared';

/** Three columns of this width fit the smallest phone. With larger text the table pans. */
const NARROWEST_COLUMN = 104;

export function SideBySide({ route: { params } }: ScreenProps<'SideBySide'>) {
  return (
    <Loaded live={useCompared(params.needId, params.bidIds)}>
      {([need, bids]) => <Comparison need={need} bids={bids} />}
    </Loaded>
  );
}

function Comparison({ need, bids }: { need: PublishedNeed; bids: Bid[] }) {
  const styles = useStyles();
  const format = useFormat();
  const now = useNow();
  const width = bids.length * NARROWEST_COLUMN * useWindowDimensions().fontScale;
  const [answer, setAnswer] = useState<Answer | null>(null);
  useMarkSeen(bids);

  return (
    <Screen fixed>
      <ScrollView horizontal bounces={false} contentContainerStyle={[styles.table, { width }]}>
        <Column fill gap="none">
          <Row top style={styles.band}>
            {bids.map(bid => (
              <ColumnHead key={bid.id} person={bid.provider} />
            ))}
          </Row>
          <ScrollView tabIndex={0}>
            {aspectsOf(bids, need, format).map(aspect => (
              <AspectRow key={aspect.label} aspect={aspect} bids={bids} />
            ))}
          </ScrollView>
          <Row top style={[styles.band, styles.foot]}>
            {bids.map(bid => (
              <Row key={bid.id} fill>
                {bid.status === 'pending' ? (
                  <AcceptButton
                    bid={bid}
                    need={need}
                    open={!whyClosed(bid, need, now)}
                    onAnswer={setAnswer}
                  />
                ) : (
                  <OfferMarks bid={bid} need={need} />
                )}
              </Row>
            ))}
          </Row>
        </Column>
      </ScrollView>
      {answer && <AcceptDialog bid={answer.bid} onClose={() => setAnswer(null)} />}
    </Screen>
  );
}

function ColumnHead({ person }: { person: Person }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const format = useFormat();
  return (
    <Pressable
      role="button"
      accessibilityHint={t('common.viewProfile')}
      disabled={person.deleted}
      onPress={() => navigation.navigate('Profile', { userId: person.id })}
      style={({ pressed }) => [styles.head, pressed && PRESSED]}
    >
      <Avatar person={person} size={32} />
      <Text size="small" weight="semibold" colour="primary" numberOfLines={2}>
        {format.name(person)}
      </Text>
    </Pressable>
  );
}

function AspectRow({ aspect: { label, cell, best }, bids }: { aspect: Aspect; bids: Bid[] }) {
  const format = useFormat();
  return (
    <Column role="group" aria-label={label} gap="xs" style={useStyles().band}>
      <Text role="heading" aria-level={2} size="caption" weight="semibold" colour="quiet">
        {label}
      </Text>
      <Row top role="list">
        {bids.map(bid => {
          const content = cell(bid);
          const plain = typeof content === 'string';
          return (
            <Column key={bid.id} role="listitem" fill gap="none">
              {plain ? (
                <Text size="small" weight="medium" accessibilityHint={format.name(bid.provider)}>
                  {content}
                </Text>
              ) : (
                content
              )}
              {best?.bidId === bid.id && (
                <Text size="caption" weight="semibold" colour="success">
                  {best.label}
                </Text>
              )}
            </Column>
          );
        })}
      </Row>
    </Column>
  );
}

const useStyles = themedStyles(palette => ({
  table: { flexGrow: 1, backgroundColor: palette.card },
  band: { padding: SPACE.m, borderBottomWidth: 1, borderColor: palette.border },
  foot: { borderTopWidth: 1 },
  head: { flex: 1, gap: SPACE.xs },
}));
