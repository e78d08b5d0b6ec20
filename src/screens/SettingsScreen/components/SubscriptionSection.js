import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  AppText,
  ListGroup,
  ListRow,
  Notice,
  SectionHeader,
  showToast,
} from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { SpotIllustration } from '../../../illustrations';
import {
  restorePlus,
  selectFamily,
  selectIsOwner,
  selectIsPlusActive,
  selectNow,
  selectOwner,
} from '../../../state';
import { useTheme } from '../../../theme';
import { strings } from '../../../translations';
import { formatDate } from '../../../utils/format';

function StatusRow({ plusExpiresAt }) {
  const navigation = useNavigation();
  const isPlusActive = useSelector(selectIsPlusActive);
  const hasExpired = useSelector(
    state => Date.parse(plusExpiresAt) <= selectNow(state),
  );
  const picture = <SpotIllustration name="plus" size={56} />;
  if (isPlusActive) {
    return (
      <ListRow
        leading={picture}
        title={strings.plus.name}
        description={strings.plus.activeUntil(formatDate(plusExpiresAt))}
      />
    );
  }
  return (
    <ListRow
      leading={picture}
      title={strings.plus.freePlan}
      description={
        hasExpired
          ? strings.plus.endedOn(formatDate(plusExpiresAt))
          : strings.plus.freePlanDescription
      }
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}

export function SubscriptionSection() {
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const family = useSelector(selectFamily);
  const owner = useSelector(selectOwner);
  const isOwner = useSelector(selectIsOwner);
  const isPlusActive = useSelector(selectIsPlusActive);
  const restoration = useAsyncAction(async () =>
    showToast(strings.plus.outcomes[await dispatch(restorePlus())]),
  );
  if (!family) {
    return null;
  }
  return (
    <>
      <SectionHeader title={strings.plus.sectionTitle} />
      <ListGroup>
        <StatusRow plusExpiresAt={family.plusExpiresAt} />
        {isOwner && (
          <ListRow
            icon="refresh"
            title={strings.plus.restore}
            aria-busy={restoration.isRunning}
            trailing={
              restoration.isRunning && (
                <ActivityIndicator aria-hidden color={colors.primary} />
              )
            }
            onPress={restoration.run}
          />
        )}
      </ListGroup>
      {restoration.errorMessage && (
        <Notice tone="danger" message={restoration.errorMessage} />
      )}
      {isPlusActive && (
        <AppText variant="caption" color="textMuted">
          {isOwner
            ? strings.plus.manageInStore
            : strings.plus.managedBy(owner?.displayName)}
        </AppText>
      )}
    </>
  );
}
