import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useContext } from 'react';
import { StyleSheet } from 'react-native';

import AppProviders from './src/app/AppProviders';
import ErrorBoundary from './src/app/ErrorBoundary';
import Overlays from './src/app/Overlays';
import { preloadPages } from './src/app/preloadPages';
import { LINKING, SCREENS, WITHOUT_ANIMATION } from './src/app/screens';
import { useReducedMotion } from './src/hooks/useMotion';
import { useProgress } from './src/hooks/useProgress';
import { FirstRunPage } from './src/pages/firstRun/FirstRunPage';
import { ColorSchemeContext } from './src/theme/theme';

const Stack = createStackNavigator();

const NAVIGATION_THEMES = { light: DefaultTheme, dark: DarkTheme };

const renderNavigatorLayout = ({ children }) => <Overlays>{children}</Overlays>;
const renderScreenLayout = ({ children }) => <ErrorBoundary>{children}</ErrorBoundary>;

const Navigator = () => {
  const isFirstRunDone = useProgress((state) => state.settings.isFirstRunDone);
  const isMotionReduced = useReducedMotion();
  const theme = NAVIGATION_THEMES[useContext(ColorSchemeContext)];

  return (
    <NavigationContainer
      linking={LINKING}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => preloadPages()}
    >
      <Stack.Navigator
        layout={renderNavigatorLayout}
        screenLayout={renderScreenLayout}
        screenOptions={{
          cardStyle: styles.card,
          headerShown: false,
          ...(isMotionReduced && WITHOUT_ANIMATION),
        }}
      >
        {/* Until first run is done no other screen exists, so no link can bypass it. */}
        {isFirstRunDone ? (
          Object.entries(SCREENS).map(([name, { path, ...screenProps }]) => (
            <Stack.Screen key={name} name={name} {...screenProps} />
          ))
        ) : (
          <Stack.Screen name="FirstRun" component={FirstRunPage} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

/** `services` is described in ServicesContext.js. `children` are drawn above the screens. */
const App = ({ services, children }) => (
  <AppProviders services={services}>
    <Navigator />
    {children}
  </AppProviders>
);

const styles = StyleSheet.create({
  card: { flex: 1 },
});

export default App;
