import type { EventGroup } from '../../../domain/eventGroups';
import { Pill } from '../../components/Pill';
import { useTranslator } from '../../hooks/useTranslator';
import { STATUS_TONES } from '../../theme/symbols';

/** Events have their own status labels, because Spanish adjectives agree with the noun's gender. */
export function EventStatusPill({ status }: { status: EventGroup }) {
  const t = useTranslator();
  return <Pill label={t(`events.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
