import { StyledProvider } from '@gluestack-style/react';
import type { PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { LanguageContext } from '../hooks/useLanguage';
import { usePreferences } from '../store/preferences';
import { SchemeContext } from './scheme';
import { FONTS, RADIUS, SPACE } from './tokens';

// Colours reach gluestack's controls through their style props, so its stock theme stays out.
const gluestackConfig = { aliases: {}, tokens: { space: SPACE, radii: RADIUS, fonts: FONTS } };

/** Provides the language, and the system's light or dark scheme unless Settings overrides it. */
export function Themed({ children }: PropsWithChildren) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = usePreferences(state => state.appearance);
  const language = usePreferences(state => state.language);
  const scheme = appearance === 'system' ? system : appearance;
  return (
    <SchemeContext value={scheme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <StyledProvider config={gluestackConfig} colorMode={scheme}>
        <LanguageContext value={language}>{children}</LanguageContext>
      </StyledProvider>
    </SchemeContext>
  );
}
