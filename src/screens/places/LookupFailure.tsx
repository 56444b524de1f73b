import { useTranslation } from 'react-i18next';
import { Notice, RefusalNotice } from '../../components/Notice';
import type { Live } from '../../hooks/useLive';

/** Why places could not be looked up. Offline there is no retry, as it resumes by itself. */
export function LookupFailure({ lookup: { refusal, retry } }: { lookup: Live<unknown> }) {
  const { t } = useTranslation();
  return refusal?.code === 'offline' ? (
    <Notice tone="warning" icon="cloud-off-outline" text={t('places.offline')} />
  ) : (
    <RefusalNotice refusal={refusal} onRetry={retry} />
  );
}
