import { memo } from 'react';
import { View } from 'react-native';
import type { TimelineEntry } from '../../../../domain/model/events';
import { Card } from '../../../components/Card';
import { ShowMore } from '../../../components/ShowMore';
import { Text } from '../../../components/Text';
import { Waiting } from '../../../components/Waiting';
import { useFormat } from '../../../hooks/useFormat';
import { useMe } from '../../../hooks/useMe';
import { usePaged } from '../../../hooks/usePaged';
import { useTranslator } from '../../../hooks/useTranslator';
import { timelineOf } from '../../../services/api/events';
import { themedStyles } from '../../../theme/scheme';
import { SPACE } from '../../../theme/tokens';

const FIRST_STEPS = 6;

export function Timeline({ eventId }: { eventId: string }) {
  const t = useTranslator();
  const steps = usePaged(timelineOf(useMe().id, eventId), FIRST_STEPS);
  if (!steps.data) return <Waiting live={steps} />;
  return (
    <Card title={t('events.timeline.title')}>
      <View role="list" aria-label={t('events.timeline.title')}>
        {steps.data.map((entry, index, { length }) => (
          <Step key={entry.id} entry={entry} last={index === length - 1} />
        ))}
      </View>
      {steps.data.at(-1)?.kind !== 'published' && (
        <ShowMore list={steps} label={t('events.timeline.earlier')} />
      )}
    </Card>
  );
}

const Step = memo(function Step({ entry, last }: { entry: TimelineEntry; last: boolean }) {
  const t = useTranslator();
  const format = useFormat();
  const styles = useStyles();
  const provider = entry.provider ? format.name(entry.provider) : '';
  const category = entry.category ? t(`common.categories.${entry.category}`) : '';
  const who = { organizer: t('events.timeline.you'), provider, system: t('common.appName') };
  return (
    <View role="listitem" style={styles.step}>
      <View style={styles.rail}>
        <View style={styles.dot} />
        {!last && <View style={styles.line} />}
      </View>
      <View style={[styles.words, !last && styles.spaced]}>
        <Text size="small" weight="medium">
          {t(`events.timeline.steps.${entry.kind}`, { provider, category })}
        </Text>
        <Text size="caption" colour="quiet">
          {`${who[entry.by]} · ${format.moment(entry.at)}`}
        </Text>
      </View>
    </View>
  );
});

const useStyles = themedStyles(palette => ({
  step: { flexDirection: 'row', gap: SPACE.m },
  rail: { alignItems: 'center', gap: 5, paddingTop: 5 },
  dot: { width: 10, height: 10, borderRadius: 5, backgroundColor: palette.primary },
  line: { flex: 1, width: 2, backgroundColor: palette.border },
  words: { flex: 1, gap: 2 },
  spaced: { paddingBottom: SPACE.m },
}));
