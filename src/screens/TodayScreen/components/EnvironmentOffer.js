import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText, Button, ButtonRow, Card, Notice } from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { SpotIllustration } from '../../../illustrations';
import {
  dismissEnvironmentOffer,
  selectShouldOfferEnvironmentMove,
  updateChild,
} from '../../../state';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';

export function EnvironmentOffer({ child }) {
  const dispatch = useDispatch();
  const isLargeText = useIsLargeText();
  const isOffered = useSelector(state =>
    selectShouldOfferEnvironmentMove(state, child.id),
  );
  const dismissOffer = () => dispatch(dismissEnvironmentOffer(child.id));
  const move = useAsyncAction(async () => {
    await dispatch(updateChild(child.id, { environment: '3-6' }));
    dismissOffer();
  });

  if (!isOffered) {
    return null;
  }
  return (
    <Card>
      <View style={styles.row}>
        {!isLargeText && <SpotIllustration name="birthday" size={88} />}
        <View style={styles.text}>
          <AppText role="heading" variant="subheading">
            {strings.today.moveTitle(child.name)}
          </AppText>
          <AppText variant="bodySmall" color="textMuted">
            {strings.today.moveMessage}
          </AppText>
        </View>
      </View>
      {move.errorMessage && (
        <Notice tone="danger" message={move.errorMessage} />
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          label={strings.today.declineMove}
          onPress={dismissOffer}
        />
        <Button
          label={strings.today.acceptMove}
          isLoading={move.isRunning}
          onPress={move.run}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
});
