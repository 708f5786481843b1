import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import { selectSessionStatus } from '../auth/sessionSlice';
import type { RootStackParamList, ScreenProps } from '../navigation/routes';
import { useAppSelector } from '../state/hooks';
import { AskBoardScreen } from './AskBoardScreen';
import { BoardScreen } from './BoardScreen';
import { BoardsScreen } from './BoardsScreen';
import { CategoriesScreen } from './CategoriesScreen';
import { DecisionLogScreen } from './DecisionLogScreen';
import { DisplayNameScreen } from './DisplayNameScreen';
import { DraftInterviewScreen } from './DraftInterviewScreen';
import { IdeaCardScreen } from './IdeaCardScreen';
import { PaywallScreen } from './PaywallScreen';
import { PerspectiveCoverageScreen } from './PerspectiveCoverageScreen';
import { PerspectivePickerScreen } from './PerspectivePickerScreen';
import { PerspectivesScreen } from './PerspectivesScreen';
import { PhotoScreen } from './PhotoScreen';
import { PlanDraftScreen } from './PlanDraftScreen';
import { RecentChangesScreen } from './RecentChangesScreen';
import { JoinScreen } from './JoinScreen';
import { KeepVersionScreen } from './KeepVersionScreen';
import { ReportScreen } from './ReportScreen';
import { RestoreCardsScreen } from './RestoreCardsScreen';
import { ScreenBoundary } from './ScreenBoundary';
import { ExportScreen } from './ExportScreen';
import { ImportScreen } from './ImportScreen';
import { OutlineScreen } from './OutlineScreen';
import { SearchScreen } from './SearchScreen';
import { SettingsScreen } from './SettingsScreen';
import { ShareScreen } from './ShareScreen';
import { SignInScreen } from './SignInScreen';
import { SuggestionScreen } from './SuggestionScreen';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** A sheet route draws its own backdrop and animates itself. */
const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'none',
};

/**
 * iOS cannot push a screen over a sheet route. It would present a page sheet, for which the window's
 * safe area and keyboard insets are wrong.
 */
function getOptionsAboveSheet({
  route,
  navigation,
}: ScreenProps<'Categories' | 'DecisionLog'>): NativeStackNavigationOptions {
  const { routes } = navigation.getState();
  const previousRoute = routes[routes.findIndex(({ key }) => key === route.key) - 1];
  return previousRoute?.name === 'IdeaCard' ? { presentation: 'fullScreenModal' } : {};
}

export function RootNavigator() {
  const status = useAppSelector(selectSessionStatus);
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
    >
      {status === 'signedOut' && <Stack.Screen name="SignIn" component={SignInScreen} />}
      {status === 'needsDisplayName' && (
        <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
      )}
      {status === 'signedIn' && (
        <>
          <Stack.Screen name="Boards" component={BoardsScreen} />
          {/* The swipe-back gesture would compete with panning the canvas. */}
          <Stack.Screen name="Board" component={BoardScreen} options={{ gestureEnabled: false }} />
          <Stack.Screen name="DraftInterview" component={DraftInterviewScreen} />
          <Stack.Screen name="AskBoard" component={AskBoardScreen} />
          <Stack.Screen name="PlanDraft" component={PlanDraftScreen} />
          <Stack.Screen name="Perspectives" component={PerspectivesScreen} />
          <Stack.Screen
            name="Paywall"
            component={PaywallScreen}
            options={{ presentation: 'fullScreenModal' }}
          />
          <Stack.Screen
            name="Categories"
            component={CategoriesScreen}
            options={getOptionsAboveSheet}
          />
          <Stack.Screen
            name="DecisionLog"
            component={DecisionLogScreen}
            options={getOptionsAboveSheet}
          />
          <Stack.Screen name="PerspectiveCoverage" component={PerspectiveCoverageScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="Outline" component={OutlineScreen} />
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen name="Share" component={ShareScreen} />
          <Stack.Screen name="Join" component={JoinScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Photo" component={PhotoScreen} options={{ animation: 'fade' }} />
          <Stack.Group screenOptions={SHEET_OPTIONS}>
            <Stack.Screen name="IdeaCard" component={IdeaCardScreen} />
            <Stack.Screen name="PerspectivePicker" component={PerspectivePickerScreen} />
            <Stack.Screen name="Suggestion" component={SuggestionScreen} />
            <Stack.Screen name="RecentChanges" component={RecentChangesScreen} />
            <Stack.Screen name="KeepVersion" component={KeepVersionScreen} />
            <Stack.Screen name="Export" component={ExportScreen} />
            <Stack.Screen name="Report" component={ReportScreen} />
            <Stack.Screen name="RestoreCards" component={RestoreCardsScreen} />
          </Stack.Group>
        </>
      )}
    </Stack.Navigator>
  );
}
