import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '../../../domain/model/people';
import { ChipGroup } from '../../components/Chips';
import { usePreferences } from '../../store/preferences';
import { chooseLanguage } from './language';

export function LanguageChips() {
  const { t } = useTranslation();
  return (
    <ChipGroup
      label={t('settings.language')}
      choices={LANGUAGES.map(value => ({ value, label: t(`settings.languages.${value}`) }))}
      value={usePreferences(state => state.language)}
      onChange={chooseLanguage}
    />
  );
}
