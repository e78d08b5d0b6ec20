import { strings } from '../../translations';
import { ListRow } from '../layout/ListRow';
import { Thumbnail } from '../primitives/Thumbnail';

export function ActivityRow({ activity, thumbnailSize = 52, ...rowProps }) {
  return (
    <ListRow
      leading={
        <Thumbnail
          scene={activity.illustration}
          area={activity.area}
          size={thumbnailSize}
        />
      }
      title={activity.title}
      description={strings.activities.areas[activity.area]}
      {...rowProps}
    />
  );
}
