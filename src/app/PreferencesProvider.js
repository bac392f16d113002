import { useEffect, useState } from 'react';
import { AccessibilityInfo, Appearance, Platform, useColorScheme } from 'react-native';

import { ReducedMotionContext } from '../hooks/useMotion';
import { useProgress } from '../hooks/useProgress';
import { LanguageContext } from '../strings/useStrings';
import { ColorSchemeContext } from '../theme/theme';

function useSystemReducedMotion() {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);

  return isEnabled;
}

/** Provides the language, color scheme and motion preference in effect. */
const PreferencesProvider = ({ children }) => {
  const language = useProgress((state) => state.settings.metaLang);
  const theme = useProgress((state) => state.settings.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const isMotionReduced = useSystemReducedMotion();

  useEffect(() => {
    if (Platform.OS === 'web') {
      document.documentElement.lang = language;
    }
  }, [language]);

  // Share sheets, pickers and system bars follow the chosen theme too.
  useEffect(() => {
    if (Platform.OS !== 'web') {
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
    }
  }, [theme]);

  return (
    <LanguageContext value={language}>
      <ColorSchemeContext value={theme === 'system' ? systemScheme : theme}>
        <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>
      </ColorSchemeContext>
    </LanguageContext>
  );
};

export default PreferencesProvider;
