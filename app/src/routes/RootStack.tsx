import { type ComponentType, type ReactElement } from 'react';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { Contained } from '../components/Contained';
import HomeScreen from '../screens/Home/HomeScreen';
import { selectProfile, selectSignedIn } from '../shared/redux/account';
import { selectCongress } from '../shared/redux/congresses';
import { useAppSelector } from '../shared/redux/hooks';
import type { RootState } from '../shared/redux/types';
import { navigationHandle } from '../shared/services/navigation';
import { useColors } from '../styles/theme';
import { innerScreens } from './innerScreens';
import { linking } from './linking';
import type { RouteParams } from './names';
import { onDemand } from './onDemand';

const Stack = createNativeStackNavigator<RouteParams>();

const CongressPicker = onDemand(
  () => import('../screens/CongressPicker/CongressPickerScreen'),
);
const { Settings, CreateCongress, EditProfile, Blocked } = innerScreens;

/** The screens of each stage; the first is where it opens. */
const STAGES = {
  signedOut: {
    SignIn: onDemand(() => import('../screens/SignIn/SignInScreen')),
  },
  newUser: {
    ProfileSetup: onDemand(
      () => import('../screens/ProfileSetup/ProfileSetupScreen'),
    ),
  },
  choosing: { CongressPicker, Settings, CreateCongress, EditProfile, Blocked },
  attending: { Home: HomeScreen, CongressPicker, ...innerScreens },
};

function selectStage(state: RootState): keyof typeof STAGES {
  if (!selectSignedIn(state)) {
    return 'signedOut';
  }
  if (!selectProfile(state)?.name) {
    return 'newUser';
  }
  return selectCongress(state) ? 'attending' : 'choosing';
}

const contained = ({ children }: { children: ReactElement }) => (
  <Contained header>{children}</Contained>
);

export function RootStack() {
  const { t } = useTranslation();
  const stage = useAppSelector(selectStage);
  const congressId = useAppSelector(state => selectCongress(state)?.id);
  const { page } = useColors();
  return (
    <NavigationContainer
      ref={navigationHandle}
      linking={linking}
      documentTitle={{ formatter: () => t('common.appName') }}
      theme={{
        ...DefaultTheme,
        colors: { ...DefaultTheme.colors, background: page },
      }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={contained}
      >
        {Object.entries(STAGES[stage]).map(([name, screen]) => (
          // No screen outlives its stage or its congress.
          <Stack.Screen
            key={name}
            navigationKey={`${stage} ${congressId}`}
            name={name as keyof RouteParams}
            component={screen as ComponentType}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
