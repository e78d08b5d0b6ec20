import { useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import {
  Button,
  Columns,
  IconButton,
  NoChildState,
  NotificationPrompt,
  Screen,
  ScreenHeader,
  SyncNotices,
} from '../../components';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { selectFamily } from '../../state';
import { strings } from '../../translations';
import { ChildList } from './components/ChildList';
import { FamilyBanner } from './components/FamilyBanner';
import { InviteSection } from './components/InviteSection';
import { LeaveFamilySheet } from './components/LeaveFamilySheet';
import { MemberList } from './components/MemberList';

function FamilyDetails({ family, onInvite }) {
  const [isLeaving, setIsLeaving] = useState(false);
  return (
    <>
      <SyncNotices />
      <FamilyBanner family={family} />
      <Columns
        first={
          <>
            <ChildList />
            <MemberList family={family} onInvite={onInvite} />
            <NotificationPrompt />
          </>
        }
        second={<InviteSection family={family} />}
      />
      <Button
        variant="dangerText"
        label={strings.family.leave}
        onPress={() => setIsLeaving(true)}
      />
      {isLeaving && (
        <LeaveFamilySheet family={family} onClose={() => setIsLeaving(false)} />
      )}
    </>
  );
}

export function FamilyScreen({ navigation }) {
  const family = useSelector(selectFamily);
  const refreshControl = useRefreshControl();
  const scrollViewRef = useRef(null);
  return (
    <Screen
      columnSize="wide"
      ref={scrollViewRef}
      refreshControl={refreshControl}
      header={
        <ScreenHeader title={strings.family.title}>
          <IconButton
            icon="settings-outline"
            label={strings.settings.title}
            onPress={() => navigation.navigate('Settings')}
          />
        </ScreenHeader>
      }
    >
      {family ? (
        <FamilyDetails
          family={family}
          onInvite={() => scrollViewRef.current.scrollToEnd()}
        />
      ) : (
        <NoChildState />
      )}
    </Screen>
  );
}
