import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button, Columns, Screen, ScreenTitle } from '../../components';
import { selectRemovalNotice, signOut } from '../../state';
import { spacing } from '../../theme';
import { strings } from '../../translations';
import { RemovalNotice } from './components/RemovalNotice';
import { SetupOption } from './components/SetupOption';

export function FamilySetupScreen({ navigation }) {
  const dispatch = useDispatch();
  const removalNotice = useSelector(selectRemovalNotice);
  if (removalNotice) {
    return <RemovalNotice {...removalNotice} />;
  }
  return (
    <Screen contentStyle={styles.content}>
      <View style={styles.options}>
        <ScreenTitle
          title={strings.onboarding.setupTitle}
          description={strings.onboarding.setupDescription}
        />
        <Columns
          first={
            <SetupOption
              illustration="createFamily"
              title={strings.onboarding.createFamily}
              description={strings.onboarding.createFamilyDescription}
              onPress={() => navigation.navigate('CreateFamily')}
            />
          }
          second={
            <SetupOption
              illustration="joinFamily"
              title={strings.onboarding.joinFamily}
              description={strings.onboarding.joinFamilyDescription}
              onPress={() => navigation.navigate('JoinFamily')}
            />
          }
        />
      </View>
      <View style={styles.accountActions}>
        <Button
          variant="text"
          label={strings.onboarding.signOut}
          onPress={() => dispatch(signOut())}
        />
        <Button
          variant="dangerText"
          label={strings.onboarding.deleteAccount}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xxl },
  options: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  accountActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
});
