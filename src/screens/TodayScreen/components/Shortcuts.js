import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon } from '../../../components';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';

const SHORTCUTS = [
  {
    routeName: 'ObservationForm',
    label: strings.today.writeNote,
    icon: 'create-outline',
    color: 'accent',
  },
  {
    routeName: 'Schedule',
    label: strings.today.schedule,
    icon: 'calendar-outline',
    color: 'primary',
  },
  {
    routeName: 'Guides',
    label: strings.today.guides,
    icon: 'library-outline',
    color: 'success',
  },
];

export function Shortcuts() {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      {SHORTCUTS.map(({ routeName, label, icon, color }) => (
        <Card
          key={routeName}
          aria-label={label}
          onPress={() => navigation.navigate(routeName)}
          style={styles.shortcut}
        >
          <Icon name={icon} size={24} color={color} />
          <AppText variant="label">{label}</AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  shortcut: { flexGrow: 1, minWidth: '28%', gap: 6, padding: spacing.md },
});
