import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { AppText, Notice } from '../../components';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { WelcomeScene } from '../../illustrations';
import { selectIsSessionExpired, signIn } from '../../state';
import { createStyles, spacing } from '../../theme';
import { strings } from '../../translations';
import { ProviderButton } from './components/ProviderButton';

const PROVIDERS = ['apple', 'google'];

export function SignInScreen() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useDispatch();
  const isSessionExpired = useSelector(selectIsSessionExpired);
  const [selectedProvider, setSelectedProvider] = useState(null);
  const authentication = useAsyncAction(provider => {
    setSelectedProvider(provider);
    return dispatch(signIn(provider));
  });

  return (
    <ScrollView
      bounces={false}
      style={styles.screen}
      contentContainerStyle={styles.content}
    >
      <View style={[styles.hero, { paddingTop: insets.top }]}>
        <WelcomeScene style={styles.picture} />
      </View>
      <View
        style={[styles.panel, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <View style={styles.introduction}>
          <AppText role="heading" variant="display" align="center">
            {strings.common.appName}
          </AppText>
          <AppText color="textMuted" align="center">
            {strings.onboarding.tagline}
          </AppText>
        </View>
        {authentication.errorMessage ? (
          <Notice tone="danger" message={authentication.errorMessage} />
        ) : (
          isSessionExpired && (
            <Notice tone="info" message={strings.onboarding.sessionExpired} />
          )
        )}
        {PROVIDERS.map(provider => (
          <ProviderButton
            key={provider}
            provider={provider}
            isLoading={
              authentication.isRunning && provider === selectedProvider
            }
            disabled={authentication.isRunning}
            onPress={() => authentication.run(provider)}
          />
        ))}
        <AppText
          variant="caption"
          color="textMuted"
          align="center"
          style={styles.disclaimer}
        >
          {strings.onboarding.disclaimer}
        </AppText>
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1 },
  hero: { flexGrow: 1, backgroundColor: colors.areas.practical.tint },
  picture: { flex: 1, minHeight: 180 },
  panel: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    gap: spacing.md,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.screen,
  },
  introduction: {
    gap: spacing.xs,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  disclaimer: { marginTop: spacing.xs },
}));
