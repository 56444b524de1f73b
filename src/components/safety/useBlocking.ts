import type { Person } from '../../../domain/model/people';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useTranslator } from '../../hooks/useTranslator';
import { setBlocked } from '../../services/api/safety';
import { showToast } from '../../store/toast';

export function useBlocking(person: Person, onChanged?: () => void) {
  const t = useTranslator();
  const name = useFormat().name(person);
  const change = async (blocked: boolean) => {
    await setBlocked({ userId: person.id, blocked });
    showToast(t(blocked ? 'safety.blocked' : 'safety.unblocked', { name }));
    onChanged?.();
  };
  return { block: useAction(() => change(true)), unblock: useAction(() => change(false)) };
}
