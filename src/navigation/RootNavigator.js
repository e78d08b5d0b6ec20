import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { SignInScreen } from '../screens/SignInScreen';
import { StorageErrorScreen } from '../screens/StorageErrorScreen';
import { selectAppPhase, selectChildren, selectIsOwner } from '../state';
import { useTheme } from '../theme';
import { MemberNavigator } from './MemberNavigator';
import { SetupNavigator } from './SetupNavigator';
import { useShelfLink } from './useShelfLink';

const PHASE_COMPONENTS = {
  storageError: StorageErrorScreen,
  signedOut: SignInScreen,
  needsFamily: SetupNavigator,
  ready: MemberNavigator,
};

const FIRST_CHILD_STATE = { routes: [{ name: 'Tabs' }, { name: 'ChildForm' }] };

const selectNeedsFirstChild = state =>
  selectIsOwner(state) && selectChildren(state).length === 0;

export function RootNavigator({ ref }) {
  const { isDark, colors } = useTheme();
  const phase = useSelector(selectAppPhase);
  const needsFirstChild = useSelector(selectNeedsFirstChild);
  const defaultRef = useNavigationContainerRef();
  const navigationRef = ref ?? defaultRef;
  useShelfLink(navigationRef, {
    isLoading: phase === 'loading',
    canOpenShelf: phase === 'ready' && !needsFirstChild,
  });
  if (phase === 'loading') {
    return null;
  }

  const PhaseComponent = PHASE_COMPONENTS[phase];
  return (
    <NavigationContainer
      key={phase}
      ref={navigationRef}
      initialState={
        phase === 'ready' && needsFirstChild ? FIRST_CHILD_STATE : undefined
      }
      theme={{
        ...DefaultTheme,
        dark: isDark,
        colors: { ...DefaultTheme.colors, background: colors.background },
      }}
    >
      <PhaseComponent />
    </NavigationContainer>
  );
}
