/* eslint-env browser */
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { Text, View } from 'react-native';
import { Cutout, Scene } from '../../src/illustrations';
import { createStyles, radii, spacing, typography } from '../../src/theme';

function ContactSheet({ entries }) {
  const styles = useStyles();
  return (
    <View style={styles.sheet}>
      {entries.map(({ id, area, illustration }) => (
        <View key={id}>
          <View style={styles.row}>
            <Scene scene={illustration} area={area} style={styles.tile} />
            <View style={styles.column}>
              <Scene
                scene={illustration}
                area={area}
                style={styles.thumbnail}
              />
              <Cutout scene={illustration} style={styles.cutout} />
            </View>
          </View>
          <Text style={styles.label}>{id}</Text>
        </View>
      ))}
    </View>
  );
}

/** Renders `entries` into the page's #root element before returning. */
export function renderSheet(entries) {
  const root = createRoot(document.getElementById('root'));
  flushSync(() => root.render(<ContactSheet entries={entries} />));
}

const useStyles = createStyles(({ colors }) => ({
  sheet: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    padding: spacing.md,
    backgroundColor: colors.background,
  },
  row: { flexDirection: 'row', gap: spacing.xs },
  column: { justifyContent: 'space-between' },
  tile: { width: 180, height: 135, borderRadius: radii.input },
  thumbnail: { width: 64, height: 64, borderRadius: radii.input },
  cutout: { width: 64, height: 56, backgroundColor: colors.exerciseBackground },
  label: { ...typography.label, color: colors.text },
}));
