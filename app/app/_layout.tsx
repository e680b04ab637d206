import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Navigator } from '@/components/shell/Navigator';
import { useLanguage } from '@/hooks';
import { LanguageContext } from '@/i18n';
import { StoreProvider } from '@/store/StoreProvider';

void SplashScreen.preventAutoHideAsync();

function InLanguage(): ReactElement {
  const language = useLanguage();
  useEffect(() => {
    // Screen readers pick their voice by it.
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);
  return (
    <LanguageContext value={language}>
      <Navigator />
    </LanguageContext>
  );
}

export default function RootLayout(): ReactElement {
  return (
    <StoreProvider>
      <GestureHandlerRootView>
        <StatusBar style="light" />
        <InLanguage />
      </GestureHandlerRootView>
    </StoreProvider>
  );
}
