import { useEffect, useState } from 'react';
import { AppState, Linking } from 'react-native';
import type { PayoutAccount } from '../../../domain/model/payments';
import { useAction } from '../../hooks/useAction';
import { useLive } from '../../hooks/useLive';
import { payoutAccount, startPayoutSetup } from '../../services/api/payments';

/** The gateway's report on the provider's payouts, asked for again on coming back from its page. */
export function usePayouts() {
  const account = useLive(payoutAccount);
  const { retry } = account;
  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      state => state === 'active' && retry(),
    );
    return () => subscription.remove();
  }, [retry]);

  const openSetup = useAction(async () => Linking.openURL((await startPayoutSetup({})).url));
  const [doubted, setDoubted] = useState<PayoutAccount>();
  return {
    account,
    openSetup,
    checking: doubted === account.data && !account.refusal,
    checkAgain() {
      setDoubted(account.data);
      retry();
    },
  };
}
