import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Chip, ChipRow, SearchField } from '../../../components';
import { AREAS } from '../../../domain';
import { selectSelectedChild } from '../../../state';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';
import { SHORT_DURATION_MINUTES } from '../hooks/useCatalogSearch';

export function CatalogFilters({ filters, onChange }) {
  const child = useSelector(selectSelectedChild);
  return (
    <View style={styles.container}>
      <SearchField
        label={strings.activities.search}
        value={filters.query}
        onChangeText={query => onChange({ query })}
      />
      <View>
        <ChipRow>
          <Chip
            label={strings.activities.allAreas}
            isSelected={!filters.area}
            onPress={() => onChange({ area: undefined })}
          />
          {AREAS.map(area => (
            <Chip
              key={area}
              area={area}
              label={strings.activities.areas[area]}
              isSelected={filters.area === area}
              onPress={() => onChange({ area })}
            />
          ))}
        </ChipRow>
        <ChipRow>
          {child && (
            <Chip
              role="checkbox"
              icon="happy-outline"
              label={strings.activities.fitsAge(child.name)}
              isSelected={filters.isForChildAge}
              onPress={() =>
                onChange({ isForChildAge: !filters.isForChildAge })
              }
            />
          )}
          <Chip
            role="checkbox"
            icon="time-outline"
            label={strings.activities.shortDuration(SHORT_DURATION_MINUTES)}
            isSelected={filters.isShort}
            onPress={() => onChange({ isShort: !filters.isShort })}
          />
        </ChipRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
