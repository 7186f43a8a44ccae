import { NavigationContainer, type InitialState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ComponentType, type ReactElement } from 'react';

import { OnboardingScreen } from '@/components/account/OnboardingScreen';
import { useEntitlementSync } from '@/data/membership';
import { useProfile, useProfileSync } from '@/data/profile';
import { useReminderSync } from '@/hooks/useReminderSync';

import { createLinking } from './linking';
import { getStackOptions } from './stackOptions';
import { STACK_SCREENS } from './stackScreens';
import { TabNavigator } from './TabNavigator';
import { useNavigationTheme } from './useNavigationTheme';

const HOME_STATE: InitialState = { routes: [{ name: 'Tabs' }] };
const LEVEL_TEST_STATE: InitialState = {
  routes: [{ name: 'Tabs' }, { name: 'LevelTest', params: { isOnboarding: true } }],
};

const Stack = createNativeStackNavigator();

interface Props {
  /** Set after a crash, which the link that opened the app may have caused. */
  ignoresInitialUrl: boolean;
}

export function SignedInNavigator({ ignoresInitialUrl }: Props): ReactElement {
  const navigationTheme = useNavigationTheme();
  const [linking] = useState(createLinking);
  const [initialState, setInitialState] = useState(ignoresInitialUrl ? HOME_STATE : undefined);
  const { isOnboarded } = useProfile();
  useProfileSync();
  useReminderSync();
  useEntitlementSync();

  if (!isOnboarded) {
    return (
      <NavigationContainer
        key="onboarding"
        theme={navigationTheme}
        documentTitle={{ enabled: false }}
      >
        <OnboardingScreen
          onLevelTestChosen={(isChosen) => setInitialState(isChosen ? LEVEL_TEST_STATE : undefined)}
        />
      </NavigationContainer>
    );
  }
  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={linking}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={getStackOptions}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {Object.entries(STACK_SCREENS).map(([name, { component, options }]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component as ComponentType}
            options={options}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
