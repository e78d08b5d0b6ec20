import { memo } from 'react';
import { View } from 'react-native';
import { AppText, Icon, Touchable } from '../components';
import { createStyles, maxContentWidth, spacing } from '../theme';

// The tab bar renders on every navigation, and twice when the tab changes.
const TabButton = memo(function TabButton({
  routeKey,
  routeName,
  title,
  iconName,
  isSelected,
  navigation,
}) {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'textMuted';

  function selectTab() {
    // A nested stack listens for this event to return to its first screen.
    navigation.emit({
      type: 'tabPress',
      target: routeKey,
      canPreventDefault: true,
    });
    if (!isSelected) {
      navigation.navigate(routeName);
    }
  }

  return (
    <Touchable
      role="tab"
      aria-label={title}
      aria-selected={isSelected}
      onPress={selectTab}
      style={styles.tab}
    >
      <Icon
        name={isSelected ? iconName : `${iconName}-outline`}
        size={25}
        color={color}
      />
      <AppText variant="tab" color={color} allowFontScaling={false}>
        {title}
      </AppText>
    </Touchable>
  );
});

export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { title, iconName } = descriptors[route.key].options;
          return (
            <TabButton
              key={route.key}
              routeKey={route.key}
              routeName={route.name}
              title={title}
              iconName={iconName}
              isSelected={index === state.index}
              navigation={navigation}
            />
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabs: {
    width: '100%',
    maxWidth: maxContentWidth,
    alignSelf: 'center',
    flexDirection: 'row',
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
}));
