import { ListRow, Thumbnail } from '../../../components';
import { strings } from '../../../translations';

export function ActivityRow({ activity, ...rowProps }) {
  return (
    <ListRow
      leading={
        <Thumbnail
          scene={activity.illustration}
          area={activity.area}
          size={52}
        />
      }
      title={activity.title}
      description={strings.activities.areas[activity.area]}
      {...rowProps}
    />
  );
}
