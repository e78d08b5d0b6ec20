import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { AccountEffects, ToastHost, WidgetPublisher } from './components';
import { RootNavigator } from './navigation/RootNavigator';
import { ServicesContext } from './services/ServicesContext';
import { createStyles, useTheme } from './theme';

/** The providers, the navigator and the toast host around a running store. */
export function AppShell({ store, services, navigationRef }) {
  const styles = useStyles();
  const { isDark } = useTheme();
  return (
    <GestureHandlerRootView style={styles.root}>
      <ServicesContext value={services}>
        <Provider store={store}>
          <SafeAreaProvider>
            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
            <RootNavigator ref={navigationRef} />
            <ToastHost />
            <AccountEffects />
            <WidgetPublisher />
          </SafeAreaProvider>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
