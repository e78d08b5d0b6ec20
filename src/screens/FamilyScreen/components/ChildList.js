import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  Avatar,
  Chip,
  ListGroup,
  ListRow,
  SectionHeader,
} from '../../../components';
import { useAddChild } from '../../../hooks/useAddChild';
import { SpotIllustration } from '../../../illustrations';
import { selectChildren, setSelectedChildId } from '../../../state';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';

function ChildRow({ child }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const summary = strings.children.summary(child);

  function openGrowth() {
    dispatch(setSelectedChildId(child.id));
    navigation.navigate('Growth');
  }

  return (
    <View style={styles.row}>
      <View style={styles.profileLink}>
        <ListRow
          aria-label={`${strings.family.openProfile(child.name)}, ${summary}`}
          leading={<Avatar name={child.name} size={44} />}
          title={child.name}
          description={summary}
          trailing={null}
          onPress={() =>
            navigation.navigate('ChildForm', { childId: child.id })
          }
        />
      </View>
      <Chip
        role="button"
        area="nature"
        icon="trending-up"
        label={strings.family.growth}
        aria-label={strings.family.openGrowth(child.name)}
        onPress={openGrowth}
      />
    </View>
  );
}

export function ChildList() {
  const children = useSelector(selectChildren);
  const addChild = useAddChild();
  return (
    <>
      <SectionHeader
        title={strings.family.children}
        actionLabel={strings.children.add}
        onAction={addChild}
      />
      <ListGroup>
        {children.map(child => (
          <ChildRow key={child.id} child={child} />
        ))}
        {children.length === 0 && (
          <ListRow
            leading={<SpotIllustration name="newChild" size={72} />}
            title={strings.children.noneTitle}
            description={strings.children.noneMessage}
            onPress={addChild}
          />
        )}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingRight: spacing.md,
  },
  profileLink: { flexGrow: 1, flexBasis: 160 },
});
