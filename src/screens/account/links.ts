import { t } from 'i18next';
import { Linking } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { showToast } from '../../store/toast';

/** A phone may have no app for an address, most often no mail app. */
export function openLink(url: string, address = url): void {
  Linking.openURL(url).catch(() =>
    showToast(t('settings.linkFailed', { address }), { kind: 'failed' }),
  );
}

export function useOperatorLinks() {
  const { termsUrl, privacyUrl, supportEmail } = useServices().operator;
  return {
    supportEmail,
    openTerms: () => openLink(termsUrl),
    openPrivacy: () => openLink(privacyUrl),
    writeToSupport: () => openLink(`mailto:${supportEmail}`, supportEmail),
  };
}
