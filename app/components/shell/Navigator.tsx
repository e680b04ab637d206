import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Banner, BrandHeader, Screen, useCalmMotion, Waiting } from '@/components/ui';
import { useOnline, useSessionStatus } from '@/hooks';
import { useI18n } from '@/i18n';
import { colors } from '@/theme';
import { loadMainFonts } from '@/theme/fonts';

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.page, card: colors.panel } };

/** Every route that needs an account with a profile. */
const ACCOUNT_ROUTES = [
  '(tabs)',
  'sphere/[key]',
  'chart',
  'profile/new',
  'profile/[id]',
  'chat/[id]',
  'settings',
  'match/new',
  'match/[id]',
  'alert/[id]',
  'hit/[id]',
];

/** A phone reads its fonts from the disk behind the splash screen. A browser draws at once and swaps them in. */
function useFontsReady(): boolean {
  const [ready, setReady] = useState(Platform.OS === 'web');
  useEffect(() => void loadMainFonts().then(() => setReady(true)), []);
  return ready;
}

/** Shows the screens that the state of the session allows, and leaves the others when it changes. */
export function Navigator(): ReactElement | null {
  const { t } = useI18n();
  const status = useSessionStatus();
  const online = useOnline();
  const calm = useCalmMotion();
  const started = useFontsReady() && status !== 'starting';

  useEffect(() => {
    if (started) SplashScreen.hide();
  }, [started]);

  if (!started) return null;
  if (status === 'loading') {
    return (
      <Screen header={<BrandHeader />}>
        {!online && <Banner kind="offline" text={t('errors.offline')} />}
        <Waiting />
      </Screen>
    );
  }
  return (
    <ThemeProvider value={THEME}>
      <Stack screenOptions={{ headerShown: false, animation: calm ? 'none' : 'default' }}>
        <Stack.Protected guard={status === 'ready'}>
          {ACCOUNT_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={status === 'onboarding'}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
        <Stack.Protected guard={status === 'signedOut'}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
