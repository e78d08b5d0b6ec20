import { useSelector } from 'react-redux';
import {
  Avatar,
  ListGroup,
  ListRow,
  Screen,
  ScreenHeader,
  ScreenTitle,
  SectionHeader,
} from '../../components';
import { useLegalLinks } from '../../hooks/useLegalLinks';
import { selectUser } from '../../state';
import { strings } from '../../translations';
import { AccountSection } from './components/AccountSection';
import { NotificationSection } from './components/NotificationSection';
import { RecordsSection } from './components/RecordsSection';
import { SubscriptionSection } from './components/SubscriptionSection';

export function SettingsScreen({ navigation }) {
  const user = useSelector(selectUser);
  const legalLinks = useLegalLinks();
  return (
    <Screen header={<ScreenHeader />}>
      <ScreenTitle title={strings.settings.title} />
      <ListGroup>
        <ListRow
          aria-label={strings.settings.editName(user.displayName)}
          leading={<Avatar name={user.displayName} size={56} />}
          title={user.displayName}
          description={[
            // The zero-width space lets a long address wrap before its domain.
            user.email?.replace('@', '\u200B@'),
            strings.settings.signedInWith[user.authProvider],
          ]
            .filter(Boolean)
            .join('\n')}
          onPress={() => navigation.navigate('DisplayName')}
        />
      </ListGroup>
      <NotificationSection user={user} />
      <SubscriptionSection />
      <RecordsSection />
      <SectionHeader title={strings.settings.about} />
      <ListGroup>
        {legalLinks.map(link => (
          <ListRow key={link.title} role="link" {...link} />
        ))}
      </ListGroup>
      <AccountSection />
    </Screen>
  );
}
