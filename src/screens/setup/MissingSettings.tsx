import { t } from 'i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Blank } from '../../components/Blank';
import { Screen } from '../../components/Screen';
import { speak } from '../../i18n';
import { getDeviceLanguage } from '../../i18n/locale';
import { Themed } from '../../theme/Themed';

/** Stands in for the whole app in a build that lacks some of its settings. */
export function MissingSettings({ names }: { names: string[] }) {
  speak(getDeviceLanguage());
  return (
    <SafeAreaProvider>
      <Themed>
        <Screen>
          <Blank
            isError
            icon="cog-off-outline"
            title={t('common.missingSettings.title')}
            help={t('common.missingSettings.help', { names: names.join(', ') })}
          />
        </Screen>
      </Themed>
    </SafeAreaProvider>
  );
}
