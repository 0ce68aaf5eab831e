import { useEffect } from 'react';
import { QueryClientProvider } from '@tanstack/react-query';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ConfirmHost } from './components/confirm';
import { ConnectivityWatcher } from './components/ConnectivityWatcher';
import { LinkWatcher } from './components/LinkWatcher';
import { NotificationWatcher } from './components/NotificationWatcher';
import { i18n } from './language/i18n';
import { queryClient } from './network/queryClient';
import { RootStack } from './routes/RootStack';
import {
  selectLanguage,
  selectReady,
  selectSignedIn,
} from './shared/redux/account';
import { store } from './shared/redux/appStore';
import { useAppSelector } from './shared/redux/hooks';
import { darkColors, lightColors } from './styles/colors';
import { ColorsContext } from './styles/theme';

function Content() {
  const isReady = useAppSelector(selectReady);
  const language = useAppSelector(selectLanguage);
  useEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);
  const isSignedIn = useAppSelector(selectSignedIn);
  useEffect(() => {
    if (!isSignedIn) {
      queryClient.removeQueries();
    }
  }, [isSignedIn]);
  return isReady ? (
    <>
      <RootStack />
      <ConfirmHost />
      <LinkWatcher />
      <NotificationWatcher />
      <ConnectivityWatcher />
    </>
  ) : null;
}

export default function App() {
  const isDark = useColorScheme() === 'dark';
  return (
    <Provider store={store}>
      <QueryClientProvider client={queryClient}>
        <I18nextProvider i18n={i18n}>
          <ColorsContext value={isDark ? darkColors : lightColors}>
            <SafeAreaProvider>
              <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
              <Content />
            </SafeAreaProvider>
          </ColorsContext>
        </I18nextProvider>
      </QueryClientProvider>
    </Provider>
  );
}
