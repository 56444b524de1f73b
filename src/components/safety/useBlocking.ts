import { useTranslation } from 'react-i18next';
import type { Person } from '../../../domain/model/people';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { setBlocked } from '../../services/api/safety';
import { showToast } from '../../store/toast';

export function useBlocking(person: Person, onChanged?: () => void) {
  const { t } = useTranslation();
  const name = useFormat().name(person);
  const change = async (blocked: boolean) => {
    await setBlocked({ userId: person.id, blocked });
    showToast(t(blocked ? 'safety.blocked' : 'safety.unblocked', { name }));
    onChanged?.();
  };
  return { block: useAction(() => change(true)), unblock: useAction(() => change(false)) };
}
