import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText, Icon, Touchable } from '../../../components';
import { maxCompactFontScale, radii, spacing, useTheme } from '../../../theme';
import { strings } from '../../../translations';
import { GoogleLogo } from './GoogleLogo';

// The providers' guidelines fix these colors, so they are not theme tokens.
const BRAND_COLORS = {
  apple: {
    light: {
      backgroundColor: '#000000',
      borderColor: '#000000',
      color: '#FFFFFF',
    },
    dark: {
      backgroundColor: '#FFFFFF',
      borderColor: '#FFFFFF',
      color: '#000000',
    },
  },
  google: {
    light: {
      backgroundColor: '#FFFFFF',
      borderColor: '#747775',
      color: '#1F1F1F',
    },
    dark: {
      backgroundColor: '#131314',
      borderColor: '#8E918F',
      color: '#E3E3E3',
    },
  },
};

export function ProviderButton({ provider, isLoading, ...touchableProps }) {
  const { isDark } = useTheme();
  const { color, ...buttonColors } =
    BRAND_COLORS[provider][isDark ? 'dark' : 'light'];
  const label = strings.onboarding.continueWith[provider];
  const logo =
    provider === 'apple' ? (
      <Icon name="logo-apple" style={{ color }} />
    ) : (
      <GoogleLogo />
    );
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      style={[styles.button, buttonColors]}
      {...touchableProps}
    >
      {isLoading ? <ActivityIndicator aria-hidden color={color} /> : logo}
      <AppText
        variant="bodyStrong"
        maxFontSizeMultiplier={maxCompactFontScale}
        style={[styles.label, { color }]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.button,
  },
  label: { flexShrink: 1 },
});
