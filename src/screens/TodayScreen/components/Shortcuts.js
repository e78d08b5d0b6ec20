import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon } from '../../../components';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { SpotIllustration } from '../../../illustrations';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';

const SHORTCUTS = [
  {
    routeName: 'ObservationForm',
    label: strings.journal.writeNote,
    icon: 'create-outline',
    color: 'accent',
    illustration: 'emptyJournal',
  },
  {
    routeName: 'Schedule',
    label: strings.today.schedule,
    icon: 'calendar-outline',
    color: 'primary',
    illustration: 'emptySchedule',
  },
  {
    routeName: 'Guides',
    label: strings.today.guides,
    icon: 'library-outline',
    color: 'success',
    illustration: 'createFamily',
  },
];

export function Shortcuts() {
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.row, isTablet && styles.tabletRow]}>
      {SHORTCUTS.map(({ routeName, label, icon, color, illustration }) => (
        <Card
          key={routeName}
          aria-label={label}
          onPress={() => navigation.navigate(routeName)}
          style={[
            styles.shortcut,
            !isLargeText && styles.equalWidth,
            isTablet && styles.tabletShortcut,
          ]}
        >
          {isTablet ? (
            <SpotIllustration name={illustration} size={128} />
          ) : (
            <Icon name={icon} size={24} color={color} />
          )}
          <AppText variant={isTablet ? 'subheading' : 'label'}>{label}</AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  shortcut: { flexGrow: 1, gap: 6, padding: spacing.md },
  equalWidth: { flexBasis: 0, paddingRight: 0 },
  tabletRow: { gap: spacing.md },
  tabletShortcut: {
    alignItems: 'center',
    paddingLeft: 0,
    paddingBottom: spacing.lg,
  },
});
