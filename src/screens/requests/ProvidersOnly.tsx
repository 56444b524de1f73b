import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank } from '../../components/Blank';
import { Screen } from '../../components/Screen';
import { useMe } from '../../hooks/useMe';
import { CATEGORY_ICONS } from '../../theme/symbols';

/** Shows a provider's screen, or leads a planner who offers no service yet to their profile. */
export function ProvidersOnly({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useMe().hasProviderProfile) return children;
  return (
    <Screen>
      <Blank
        icon={CATEGORY_ICONS.planning}
        title={t('requests.noService.title')}
        help={t('requests.noService.help')}
        action={{
          label: t('requests.noService.action'),
          onPress: () => navigation.navigate('EditProfile', { addService: true }),
        }}
      />
    </Screen>
  );
}
