import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { CodeEntryScreen } from '@/components/account/CodeEntryScreen';
import { SignInScreen } from '@/components/account/SignInScreen';
import { LegalScreen } from '@/components/legal/LegalScreen';
import type { AppServices } from '@/services/appServices';

import type { RootParams } from './routes';
import { getStackOptions } from './stackOptions';
import { useNavigationTheme } from './useNavigationTheme';

type SignedOutParams = Pick<RootParams, 'Legal'> & {
  SignIn: undefined;
  CodeEntry: { recipient: string };
};

const Stack = createNativeStackNavigator<SignedOutParams>();

interface Props {
  services: AppServices;
  hasSessionExpired: boolean;
}

export function SignedOutNavigator({ services, hasSessionExpired }: Props): ReactElement {
  return (
    <NavigationContainer theme={useNavigationTheme()} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={getStackOptions}>
        <Stack.Screen name="SignIn">
          {({ navigation }) => (
            <SignInScreen
              services={services}
              hasSessionExpired={hasSessionExpired}
              onCodeSent={(recipient) => navigation.navigate('CodeEntry', { recipient })}
            />
          )}
        </Stack.Screen>
        <Stack.Screen name="CodeEntry">
          {({ route }) => (
            <CodeEntryScreen services={services} recipient={route.params.recipient} />
          )}
        </Stack.Screen>
        <Stack.Screen name="Legal" component={LegalScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
