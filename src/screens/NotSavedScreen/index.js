import { useSelector } from 'react-redux';
import {
  EmptyState,
  Screen,
  ScreenHeader,
  ScreenTitle,
} from '../../components';
import { selectNotSavedItems } from '../../state';
import { strings } from '../../translations';
import { NotSavedCard } from './components/NotSavedCard';

export function NotSavedScreen({ navigation }) {
  const items = useSelector(selectNotSavedItems);
  return (
    <Screen header={<ScreenHeader />}>
      <ScreenTitle
        title={strings.notSaved.title}
        description={items.length > 0 && strings.notSaved.description}
      />
      {items.map(item => (
        <NotSavedCard key={item.id} item={item} />
      ))}
      {items.length === 0 && (
        <EmptyState
          illustration="allSaved"
          title={strings.notSaved.emptyTitle}
          message={strings.notSaved.emptyMessage}
          actionLabel={strings.common.done}
          onAction={() => navigation.goBack()}
        />
      )}
    </Screen>
  );
}
