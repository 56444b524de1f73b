import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { PHONE_CODE, phoneCode } from '../../../domain/actions/accounts';
import { Refused } from '../../../domain/refusals';
import { useAction } from '../../hooks/useAction';
import { useSchemaForm, useSubmit } from '../../hooks/useSchemaForm';
import { sendPhoneCode, tryPhoneCode } from '../../services/api/users';
import { showToast } from '../../store/toast';

const schema = () => v.object({ code: phoneCode });

/** Answering a code that has just been sent, and asking for another. */
export function usePhoneCode(phone: string) {
  const { t } = useTranslation();
  const form = useSchemaForm({ schema, initial: { code: '' } });
  const verify = useSubmit(form, async typed => {
    const outcome = await tryPhoneCode(typed);
    if (outcome.verified) return;
    const details = { field: 'code', values: { limit: outcome.triesLeft } };
    throw new Refused(outcome.triesLeft > 0 ? 'code_wrong' : 'code_exhausted', details);
  });

  const [justSent, setJustSent] = useState(true);
  useEffect(() => {
    if (!justSent) return undefined;
    const timer = setTimeout(() => setJustSent(false), PHONE_CODE.resendAfter);
    return () => clearTimeout(timer);
  }, [justSent]);
  const resend = useAction(async () => {
    await sendPhoneCode({ phone });
    setJustSent(true);
    form.startOver();
    showToast(t('account.phone.resent'));
  });

  return { control: form.control, verify, resend, justSent };
}
