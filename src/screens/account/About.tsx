import { useTranslation } from 'react-i18next';
import { version } from '../../../package.json';
import { Column } from '../../components/Layout';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { Pennants } from '../../components/Pennants';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { openLink } from './links';

const CREDITS = [
  { source: 'geonames', icon: 'earth', url: 'https://www.geonames.org' },
  {
    source: 'licence',
    icon: 'creative-commons',
    url: 'https://creativecommons.org/licenses/by/4.0/',
  },
  { source: 'mapbox', icon: 'map-outline', url: 'https://www.mapbox.com/about/maps' },
  { source: 'osm', icon: 'road-variant', url: 'https://www.openstreetmap.org/copyright' },
  { source: 'cldr', icon: 'translate', url: 'https://cldr.unicode.org' },
  { source: 'inter', icon: 'format-font', url: 'https://github.com/rsms/inter' },
  { source: 'icons', icon: 'shape-outline', url: 'https://pictogrammers.com/library/mdi/' },
] as const;

export function About() {
  const { t } = useTranslation();
  return (
    <Screen>
      <Column centred gap="xs">
        <Pennants width={160} />
        <Text size="display">{t('common.appName')}</Text>
        <Text colour="quiet" centred>
          {t('auth.promise')}
        </Text>
        <Text size="small" colour="quiet" selectable>
          {t('settings.about.version', { version })}
        </Text>
      </Column>
      <MenuGroup caption={t('settings.about.credits')}>
        {CREDITS.map(({ source, icon, url }) => (
          <MenuRow
            key={source}
            icon={icon}
            title={t(`settings.about.sources.${source}`)}
            subtitle={t(`settings.about.uses.${source}`)}
            onPress={() => openLink(url)}
          />
        ))}
      </MenuGroup>
    </Screen>
  );
}
