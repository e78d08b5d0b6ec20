import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  AppText,
  Button,
  Card,
  Checklist,
  EmptyState,
  Thumbnail,
} from '../../../components';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useServices } from '../../../services/ServicesContext';
import { selectShelfItems } from '../../../state';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';

function formatMaterialList(childName, activities) {
  const sections = activities.map(({ title, materials }) =>
    [title, ...materials.map(material => `• ${material}`)].join('\n'),
  );
  return [strings.shelf.materialsHeading(childName), ...sections].join('\n\n');
}

export function MaterialList({ child }) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { sharing } = useServices();
  const items = useSelector(state => selectShelfItems(state, child.id));
  const activities = items
    .map(item => item.activity)
    .filter(activity => !activity.isLocked && activity.materials?.length);

  if (activities.length === 0) {
    return (
      <EmptyState
        illustration="gather"
        title={strings.shelf.noMaterialsTitle}
        message={strings.shelf.noMaterialsMessage}
        actionLabel={strings.shelf.browse}
        onAction={() => navigation.navigate('Activities')}
      />
    );
  }
  return (
    <>
      <Button
        variant="secondary"
        icon="share-outline"
        label={strings.shelf.shareMaterials}
        onPress={() =>
          sharing.shareText(formatMaterialList(child.name, activities))
        }
      />
      {activities.map(activity => (
        <Card key={activity.id}>
          <View style={styles.header}>
            {!isLargeText && (
              <Thumbnail
                scene={activity.illustration}
                area={activity.area}
                size={48}
              />
            )}
            <AppText role="heading" variant="subheading" style={styles.title}>
              {activity.title}
            </AppText>
          </View>
          <Checklist items={activity.materials} />
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
