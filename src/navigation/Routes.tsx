import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {useAccess} from '../hooks/reading';
import type {StackParams} from '../models/navigation';
import {BodyScreen} from '../screens/body/BodyScreen';
import {ChartsScreen} from '../screens/charts/ChartsScreen';
import {CountScreen} from '../screens/count/CountScreen';
import {DistanceGoalScreen} from '../screens/goals/DistanceGoalScreen';
import {RaceGoalScreen} from '../screens/goals/RaceGoalScreen';
import {MilestonesScreen} from '../screens/milestones/MilestonesScreen';
import {AccessHelpScreen} from '../screens/onboarding/AccessHelpScreen';
import {NothingReadableScreen} from '../screens/onboarding/NothingReadableScreen';
import {WelcomeScreen} from '../screens/onboarding/WelcomeScreen';
import {BandRunsScreen} from '../screens/records/BandRunsScreen';
import {RunScreen} from '../screens/run/RunScreen';
import {ShareScreen} from '../screens/share/ShareScreen';
import {usePalette} from '../themes/palette';
import {bounded, guarded} from './guarded';
import {Tabs} from './Tabs';

const {Navigator, Screen} = createNativeStackNavigator<StackParams>();

export function Routes() {
  const {roles} = usePalette();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: {...DefaultTheme.colors, background: roles.page},
    }),
    [roles],
  );
  const reducedMotion = useReducedMotion();
  const access = useAccess();
  const [continuedAnyway, setContinuedAnyway] = useState(false);

  return (
    <NavigationContainer theme={theme} documentTitle={{enabled: false}}>
      <Navigator
        screenLayout={guarded}
        screenOptions={{
          headerShown: false,
          animation: reducedMotion ? 'fade' : 'default',
          // Going back starts at the edge only, as a sideways drag moves a chart's marker.
          fullScreenGestureEnabled: false,
        }}>
        {access === 'unasked' ? (
          <Screen name="Welcome" component={WelcomeScreen} />
        ) : access === 'nothingReadable' && !continuedAnyway ? (
          <Screen name="NothingReadable">
            {() => (
              <NothingReadableScreen
                onContinue={() => setContinuedAnyway(true)}
              />
            )}
          </Screen>
        ) : (
          <>
            <Screen name="Tabs" component={Tabs} layout={bounded} />
            <Screen name="Charts" component={ChartsScreen} />
            <Screen name="Run" component={RunScreen} />
            <Screen name="BandRuns" component={BandRunsScreen} />
            <Screen name="Milestones" component={MilestonesScreen} />
            <Screen name="Count" component={CountScreen} />
            <Screen name="AccessHelp" component={AccessHelpScreen} />
            <Screen name="Body" component={BodyScreen} />
            <Screen name="DistanceGoal" component={DistanceGoalScreen} />
            <Screen name="RaceGoal" component={RaceGoalScreen} />
            <Screen name="Share" component={ShareScreen} />
          </>
        )}
      </Navigator>
    </NavigationContainer>
  );
}
