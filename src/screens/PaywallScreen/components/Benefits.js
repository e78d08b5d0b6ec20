import { useSelector } from 'react-redux';
import { ListGroup, ListRow, Thumbnail } from '../../../components';
import { MAX_MEMBER_COUNT } from '../../../domain';
import { selectActivities } from '../../../state';
import { strings } from '../../../translations';
import { CHILDREN_SCENE, LIBRARY_SCENE, SHARING_SCENE } from '../scenes';

const PICTURE_SIZE = 56;

export function Benefits() {
  const activityCount = useSelector(selectActivities).length;
  const { libraryBenefit, childrenBenefit, sharingBenefit } = strings.plus;
  return (
    <ListGroup>
      <ListRow
        leading={
          <Thumbnail scene={LIBRARY_SCENE} area="math" size={PICTURE_SIZE} />
        }
        title={libraryBenefit.title(activityCount)}
        description={libraryBenefit.description}
      />
      <ListRow
        leading={
          <Thumbnail
            scene={CHILDREN_SCENE}
            area="sensorial"
            size={PICTURE_SIZE}
          />
        }
        {...childrenBenefit}
      />
      <ListRow
        leading={
          <Thumbnail scene={SHARING_SCENE} area="nature" size={PICTURE_SIZE} />
        }
        title={sharingBenefit.title}
        description={sharingBenefit.description(MAX_MEMBER_COUNT)}
      />
    </ListGroup>
  );
}
