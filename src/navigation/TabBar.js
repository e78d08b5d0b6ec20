import { View } from 'react-native';
import { AppText, Icon, Touchable } from '../components';
import { createStyles, maxContentWidth, spacing } from '../theme';

export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();

  function selectTab(route, isSelected) {
    // A nested stack listens for this event to return to its first screen.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!isSelected) {
      navigation.navigate(route.name);
    }
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { title, iconName } = descriptors[route.key].options;
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'textMuted';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={title}
              aria-selected={isSelected}
              onPress={() => selectTab(route, isSelected)}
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
