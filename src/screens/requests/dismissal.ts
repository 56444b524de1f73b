import { t } from 'i18next';
import type { Match } from '../../../domain/model/bids';
import { postMark } from '../../store/outbox';
import { showToast } from '../../store/toast';

/** Moves a request to Dismissed, or back from there. */
export function toggleDismissed({ id, dismissed }: Match): void {
  void postMark({ collection: 'matches', id, fields: { dismissed: !dismissed } });
  showToast(dismissed ? t('requests.restored') : t('requests.dismissed'));
}
