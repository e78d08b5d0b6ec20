import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Chip, ChipRow, SearchField } from '../../../components';
import { AREAS } from '../../../domain';
import { selectMembers } from '../../../state';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';

export function JournalFilters({ filters, onChange }) {
  const members = useSelector(selectMembers);
  const authors = members.length > 1 ? members : [];

  const getToggleProps = (name, value) => ({
    role: 'checkbox',
    isSelected: filters[name] === value,
    onPress: () => onChange({ [name]: filters[name] === value ? null : value }),
  });

  return (
    <View style={styles.container}>
      <SearchField
        autoFocus
        label={strings.journal.search}
        value={filters.query}
        onChangeText={query => onChange({ query })}
      />
      <View>
        <ChipRow wrapsOnTablet>
          {AREAS.map(area => (
            <Chip
              key={area}
              area={area}
              label={strings.activities.areas[area]}
              {...getToggleProps('area', area)}
            />
          ))}
        </ChipRow>
        <ChipRow wrapsOnTablet>
          <Chip
            icon="image-outline"
            label={strings.journal.withPhoto}
            {...getToggleProps('hasPhoto', true)}
          />
          {authors.map(({ userId, displayName }) => (
            <Chip
              key={userId}
              label={strings.journal.byAuthor(displayName)}
              {...getToggleProps('authorId', userId)}
            />
          ))}
        </ChipRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
