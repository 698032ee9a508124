import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { BackgroundPermissionScreen } from '../screens/BackgroundPermissionScreen';
import { BalloonMapScreen } from '../screens/BalloonMapScreen';
import { FlightSummaryScreen } from '../screens/FlightSummaryScreen';
import { CrashScreen } from '../screens/CrashScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { NavigationScreen } from '../screens/NavigationScreen';
import { OpenLinkScreen } from '../screens/OpenLinkScreen';
import { PasteLinkScreen } from '../screens/PasteLinkScreen';
import { PermissionScreen } from '../screens/PermissionScreen';
import { PilotViewScreen } from '../screens/PilotViewScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { ShareScreen } from '../screens/ShareScreen';
import { useTheme } from '../theme';
import type { RootStackParamList } from './routes';
import { useIncomingLinks } from './useIncomingLinks';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const { scheme, colors } = useTheme();
  const navigation = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  useIncomingLinks(navigation, isReady);

  return (
    <NavigationContainer
      ref={navigation}
      theme={scheme === 'night' ? DarkTheme : DefaultTheme}
      onReady={() => setIsReady(true)}
    >
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <Stack.Navigator
          screenOptions={{
            headerShown: false,
            contentStyle: { backgroundColor: colors.background },
          }}
        >
          <Stack.Screen name="Home" component={HomeScreen} />
          <Stack.Screen name="Permission" component={PermissionScreen} />
          <Stack.Screen name="BackgroundPermission" component={BackgroundPermissionScreen} />
          <Stack.Screen name="Share" component={ShareScreen} />
          <Stack.Screen name="PilotView" component={PilotViewScreen} />
          <Stack.Screen name="FlightSummary" component={FlightSummaryScreen} />
          <Stack.Screen name="PasteLink" component={PasteLinkScreen} />
          <Stack.Screen name="OpenLink" component={OpenLinkScreen} />
          <Stack.Screen name="BalloonMap" component={BalloonMapScreen} />
          <Stack.Screen name="Navigation" component={NavigationScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
        </Stack.Navigator>
      </ErrorBoundary>
    </NavigationContainer>
  );
}
