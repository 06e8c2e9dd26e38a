import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Routes } from '../constants/routes';
import { ObservationFormScreen } from '../screens/body/ObservationFormScreen';
import { CareFormScreen } from '../screens/care/CareFormScreen';
import { EggFormScreen } from '../screens/eggs/EggFormScreen';
import { GuideNotesScreen } from '../screens/guide/GuideNotesScreen';
import { HealthFormScreen } from '../screens/health/HealthFormScreen';
import { HenDetailScreen } from '../screens/hen/HenDetailScreen';
import { HenFormScreen } from '../screens/hen/HenFormScreen';
import { LookbackScreen } from '../screens/lookback/LookbackScreen';
import { CoopLogFormScreen } from '../screens/coop/CoopLogFormScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { PrivacyPolicyScreen } from '../screens/settings/PrivacyPolicyScreen';
import { SignInScreen } from '../screens/backup/SignInScreen';
import { RestoreScreen } from '../screens/backup/RestoreScreen';
import { colors } from '../theme';
import type { RootStackParams } from './routeParams';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParams>();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background },
};

export function RootNavigator() {
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name={Routes.Tabs} component={TabNavigator} />
        <Stack.Screen name={Routes.HenDetail} component={HenDetailScreen} />
        <Stack.Screen name={Routes.HenForm} component={HenFormScreen} />
        <Stack.Screen name={Routes.EggForm} component={EggFormScreen} />
        <Stack.Screen
          name={Routes.ObservationForm}
          component={ObservationFormScreen}
        />
        <Stack.Screen name={Routes.HealthForm} component={HealthFormScreen} />
        <Stack.Screen name={Routes.CareForm} component={CareFormScreen} />
        <Stack.Screen name={Routes.Lookback} component={LookbackScreen} />
        <Stack.Screen name={Routes.CoopLogForm} component={CoopLogFormScreen} />
        <Stack.Screen name={Routes.GuideNotes} component={GuideNotesScreen} />
        <Stack.Screen name={Routes.Settings} component={SettingsScreen} />
        <Stack.Screen
          name={Routes.PrivacyPolicy}
          component={PrivacyPolicyScreen}
        />
        <Stack.Screen name={Routes.SignIn} component={SignInScreen} />
        <Stack.Screen name={Routes.Restore} component={RestoreScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
