import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  AppText,
  Button,
  HazardWarnings,
  Notice,
  SafetyNotes,
  SceneScreen,
  ScreenTitle,
  showToast,
} from '../../components';
import {
  selectActivityById,
  selectIsOwner,
  selectIsPlusActive,
  selectOwner,
  selectSelectedChildId,
  selectShelfItem,
} from '../../state';
import { strings } from '../../translations';
import { Benefits } from './components/Benefits';
import { PurchaseFooter } from './components/PurchaseFooter';
import { SubscriptionTerms } from './components/SubscriptionTerms';
import { useStoreRequest } from './hooks/useStoreRequest';
import { PLUS_SCENE } from './scenes';

function getTitle(activity, nextRoute) {
  if (activity) {
    return strings.plus.activityTitle(activity.title);
  }
  return nextRoute?.name === 'ChildForm'
    ? strings.plus.childTitle
    : strings.plus.title;
}

function MemberFooter() {
  const owner = useSelector(selectOwner);
  return (
    <Notice
      tone="info"
      icon="people-outline"
      title={strings.plus.member.title(owner?.displayName)}
      message={strings.plus.member.message}
    />
  );
}

export function PaywallScreen({ navigation, route }) {
  const { activityId = null, nextRoute } = route.params ?? {};
  const activity = useSelector(state => selectActivityById(state, activityId));
  const childId = useSelector(selectSelectedChildId);
  const isOnShelf = useSelector(
    state => selectShelfItem(state, childId, activityId) !== null,
  );
  const isOwner = useSelector(selectIsOwner);
  const isPlusActive = useSelector(selectIsPlusActive);
  const isFocused = useIsFocused();
  const request = useStoreRequest();

  // Plus can also arrive from the store or from another member's phone.
  useEffect(() => {
    if (!isPlusActive || !isFocused) {
      return;
    }
    showToast(strings.plus.activated);
    if (nextRoute) {
      navigation.replace(nextRoute.name, nextRoute.params);
    } else {
      navigation.goBack();
    }
  }, [navigation, nextRoute, isPlusActive, isFocused]);

  const safetyInformation = activity && (
    <>
      <HazardWarnings childId={childId} activityId={activityId} />
      <SafetyNotes notes={activity.safety} />
    </>
  );

  return (
    <SceneScreen
      isModal
      scene={activity?.illustration ?? PLUS_SCENE}
      area={activity?.area ?? 'art'}
      footer={isOwner ? <PurchaseFooter request={request} /> : <MemberFooter />}
    >
      <View>
        <AppText variant="label" color="accent">
          {strings.plus.name}
        </AppText>
        <ScreenTitle title={getTitle(activity, nextRoute)} />
      </View>
      {/* The materials of a shelf item are within the child's reach, so its safety notes come first. */}
      {isOnShelf && safetyInformation}
      <Benefits />
      {!isOnShelf && safetyInformation}
      {isOwner && (
        <Button
          variant="text"
          label={strings.plus.restore}
          isLoading={request.isRestoring}
          onPress={request.startRestore}
        />
      )}
      <SubscriptionTerms />
    </SceneScreen>
  );
}
