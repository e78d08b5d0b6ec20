import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  Field,
  ListGroup,
  ListRow,
  SectionHeader,
  SegmentedControl,
} from '../../../components';
import { selectUnitSystem, setUnitSystem } from '../../../state';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';

export function RecordsSection() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const unitSystem = useSelector(selectUnitSystem);
  return (
    <>
      <SectionHeader title={strings.settings.records} />
      <ListGroup>
        <Field label={strings.settings.units} style={styles.unitField}>
          <SegmentedControl
            label={strings.settings.units}
            options={strings.growth.unitSystems}
            value={unitSystem}
            onChange={value => dispatch(setUnitSystem(value))}
          />
        </Field>
        <ListRow
          icon="download-outline"
          title={strings.settings.export}
          description={strings.settings.exportDescription}
          onPress={() => navigation.navigate('Export')}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  unitField: { gap: spacing.sm, padding: spacing.lg },
});
