import * as SplashScreen from 'expo-splash-screen';
import {StatusBar} from 'expo-status-bar';
import {colorScheme, vars} from 'nativewind';
import {type ReactNode, useEffect} from 'react';
import {useColorScheme, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';

import {type Palette, PALETTES} from '@/constants/palette';
import {useLanguage} from '@/hooks/useLanguage';
import {PaletteContext} from '@/hooks/usePalette';
import {useIsPremium} from '@/hooks/usePremium';
import {i18n} from '@/services/i18n';
import {useAppSettingsStore} from '@/store/appSettingsStore';

type Props = {children: ReactNode};

function variablesOf(palette: Palette) {
  const entries = Object.entries(palette).map(([name, color]) => [
    `--color-${name}`,
    color,
  ]);
  return vars(Object.fromEntries(entries));
}

const VARIABLES = {
  light: variablesOf(PALETTES.light),
  dark: variablesOf(PALETTES.dark),
};

/** Gives every screen its theme, language and gestures, and ends the splash. */
export default function AppFrame({children}: Props) {
  const language = useLanguage();
  const isPremium = useIsPremium();
  const chosenTheme = useAppSettingsStore(state => state.settings.theme);
  const phoneScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  const theme = isPremium ? chosenTheme : 'system';
  const scheme = theme === 'system' ? phoneScheme : theme;

  useEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  // The keyboard, alerts and pickers follow this.
  useEffect(() => colorScheme.set(theme), [theme]);

  useEffect(() => SplashScreen.hide(), []);

  return (
    <GestureHandlerRootView>
      <PaletteContext value={PALETTES[scheme]}>
        <View className="flex-1" style={VARIABLES[scheme]}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          {children}
        </View>
      </PaletteContext>
    </GestureHandlerRootView>
  );
}
