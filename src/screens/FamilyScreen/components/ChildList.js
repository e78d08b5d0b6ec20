import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  Avatar,
  ButtonRow,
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

  function openGrowth() {
    dispatch(setSelectedChildId(child.id));
    navigation.navigate('Growth');
  }

  return (
    <>
      <ListRow
        leading={<Avatar name={child.name} size={44} />}
        title={child.name}
        description={strings.children.summary(child)}
      />
      <View style={styles.links}>
        <ButtonRow>
          <Chip
            role="button"
            area="math"
            icon="create-outline"
            label={strings.family.profile}
            aria-label={strings.family.openProfile(child.name)}
            onPress={() =>
              navigation.navigate('ChildForm', { childId: child.id })
            }
          />
          <Chip
            role="button"
            area="nature"
            icon="trending-up"
            label={strings.family.growth}
            aria-label={strings.family.openGrowth(child.name)}
            onPress={openGrowth}
          />
        </ButtonRow>
      </View>
    </>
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
  links: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    marginTop: -spacing.xs,
  },
});
