import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import BootSplash from 'react-native-bootsplash';
import { useReducedMotion } from 'react-native-reanimated';

import { useSetting } from '../hooks/useStores';
import { OnboardingScreen } from '../screens/Onboarding';
import { PaywallScreen } from '../screens/Paywall';
import { PracticeScreen } from '../screens/Practice';
import { ReportScreen } from '../screens/Report';
import { SetDetailScreen } from '../screens/SetDetail';
import { StudyGoalScreen } from '../screens/StudyGoal';
import { useColors, usePaletteName } from '../theme';
import { accountRoutes } from './routes/accountRoutes';
import { renderEssayRoutes } from './routes/essayRoutes';
import { renderExamRoutes } from './routes/examRoutes';
import { insightRoutes } from './routes/insightRoutes';
import { getModalOptions, RootStack } from './stack';
import { TabNavigator } from './TabNavigator';

export function RootNavigator() {
  const hasOnboarded = useSetting('hasOnboarded');
  const isMotionReduced = useReducedMotion();
  const modalOptions = getModalOptions(isMotionReduced);
  const { background } = useColors();
  const baseTheme = usePaletteName() === 'light' ? DefaultTheme : DarkTheme;
  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}
      documentTitle={{ enabled: false }}
      onReady={() => void BootSplash.hide({ fade: true })}
    >
      <RootStack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
      >
        {hasOnboarded ? (
          <RootStack.Screen name="Tabs" component={TabNavigator} options={{ animation: 'fade' }} />
        ) : (
          <RootStack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        {/* The key closes screens that Onboarding opened once it is finished. */}
        <RootStack.Group navigationKey={hasOnboarded ? 'app' : 'onboarding'}>
          <RootStack.Screen name="StudyGoal" component={StudyGoalScreen} />
          {accountRoutes}
        </RootStack.Group>
        <RootStack.Screen name="SetDetail" component={SetDetailScreen} />
        <RootStack.Group screenOptions={modalOptions}>
          <RootStack.Screen name="Practice" component={PracticeScreen} />
          <RootStack.Screen name="Paywall" component={PaywallScreen} />
          <RootStack.Screen name="Report" component={ReportScreen} />
        </RootStack.Group>
        {renderExamRoutes(modalOptions)}
        {renderEssayRoutes(modalOptions)}
        {insightRoutes}
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
