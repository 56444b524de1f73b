import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { TRACKED_STEPS, type Engagement } from '../../../domain/model/engagements';
import { stepTime } from '../../../domain/workflow';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { SPACE } from '../../theme/tokens';
import { Garland, type PennantLook } from './Garland';

type Status = (typeof TRACKED_STEPS)[number];
type Step = PennantLook & { status: Status; at: number | undefined };

const LOOKS: Record<Status, Omit<PennantLook, 'state'>> = {
  accepted: { icon: 'handshake', tone: 'primary' },
  deposit_paid: { icon: 'cash', tone: 'secondary' },
  confirmed: { icon: 'calendar-check', tone: 'warning' },
  delivered: { icon: 'gift', tone: 'primary' },
  completed: { icon: 'party-popper', tone: 'secondary' },
};

/** The room that the longest label needs at the usual text size. */
const LABEL_WIDTH = 65;

/** The five steps as a string of pennants, from edge to edge of a card. */
export function Tracker({ engagement }: { engagement: Engagement }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const fitBeneath = (width - 2 * SPACE.l) / TRACKED_STEPS.length >= LABEL_WIDTH * fontScale;
  const steps = TRACKED_STEPS.map((status, index): Step => {
    const at = stepTime(engagement, status);
    const isNext = TRACKED_STEPS[index - 1] === engagement.status;
    return { ...LOOKS[status], status, at, state: at ? 'reached' : isNext ? 'next' : 'ahead' };
  });
  const Caption = fitBeneath ? CaptionBeneath : CaptionInList;

  return (
    <Column>
      <Garland pennants={steps} style={styles.edgeToEdge} />
      <Column
        role="list"
        aria-label={t('bookings.tracker.label')}
        style={fitBeneath && [styles.edgeToEdge, styles.beneath]}
      >
        {steps.map(step => (
          <Caption key={step.status} {...step} />
        ))}
      </Column>
    </Column>
  );
}

function CaptionBeneath({ status, at, state }: Step) {
  const { t } = useTranslation();
  const format = useFormat();
  const times = at ? [format.instant(at, 'shortDay'), format.instant(at, 'time')] : [];
  return (
    <Column accessible role="listitem" gap="none" fill centred>
      <Text weight="semibold" colour={at ? 'text' : 'quiet'} centred style={styles.tiny}>
        {t(`common.statuses.${status}`)}
      </Text>
      {(state === 'next' ? [t('bookings.tracker.next')] : times).map(line => (
        <Text key={line} colour={at ? 'quiet' : 'primary'} centred style={styles.tiny}>
          {line}
        </Text>
      ))}
    </Column>
  );
}

function CaptionInList({ status, at, state, icon, tone }: Step) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row accessible role="listitem" spread>
      <Row>
        <Icon name={icon} size={16} colour={at ? tone : 'quiet'} />
        <Text size="small" weight="semibold" colour={at ? 'text' : 'quiet'}>
          {t(`common.statuses.${status}`)}
        </Text>
      </Row>
      {state !== 'ahead' && (
        <Text size="caption" colour={at ? 'quiet' : 'primary'}>
          {at ? format.moment(at) : t('bookings.tracker.next')}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -SPACE.l },
  beneath: { flexDirection: 'row', gap: 0 },
  tiny: { fontSize: 11, lineHeight: 15 },
});
