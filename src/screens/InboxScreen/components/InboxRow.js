import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { AppText, Avatar, Card } from '../../../components';
import { formatLocalTime } from '../../../domain';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useQueuedWrite } from '../../../hooks/useQueuedWrite';
import { Scene } from '../../../illustrations';
import { openNotificationTarget } from '../../../navigation/openNotificationTarget';
import {
  markInboxItemRead,
  selectChildById,
  selectIsHistoryLoaded,
  selectMemberById,
  selectObservationById,
} from '../../../state';
import { createStyles, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { formatTime } from '../../../utils/format';

const PICTURE_SIZE = 44;
const REMINDER_SCENE = [{ sprite: 'Notebook', y: -12, scale: 1.3 }];

function selectItemText(state, { type, actorId, childId, targetRef }) {
  if (type === 'reminder') {
    return strings.inbox.reminder;
  }
  const actor = selectMemberById(state, actorId);
  const actorName = actor?.displayName ?? strings.common.formerMember;
  if (type === 'member_joined') {
    return {
      actorName,
      title: strings.inbox.memberJoined(actorName),
      body: actor ? strings.inbox.memberShares : strings.inbox.memberLeft,
    };
  }
  const missingNoteText = selectIsHistoryLoaded(state)
    ? strings.inbox.noteDeleted
    : strings.common.loading;
  return {
    actorName,
    title: strings.inbox.wroteNote(
      actorName,
      selectChildById(state, childId)?.name,
    ),
    body: selectObservationById(state, targetRef)?.note ?? missingNoteText,
  };
}

export const InboxRow = memo(function InboxRow({ item }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const write = useQueuedWrite();
  const { actorName, title, body } = useSelector(
    state => selectItemText(state, item),
    shallowEqual,
  );
  const time = formatTime(formatLocalTime(item.createdAt));

  const picture = actorName ? (
    <Avatar name={actorName} size={PICTURE_SIZE} />
  ) : (
    <Scene scene={REMINDER_SCENE} area="other" style={styles.picture} />
  );

  function openItem() {
    if (!item.read) {
      write(markInboxItemRead(item.id));
    }
    openNotificationTarget(navigation, item);
  }

  return (
    <Card
      aria-label={[!item.read && strings.inbox.unread, title, time, body]
        .filter(Boolean)
        .join(', ')}
      onPress={openItem}
      style={styles.card}
    >
      {!isLargeText && picture}
      <View style={styles.text}>
        <AppText variant={item.read ? 'body' : 'bodyStrong'}>{title}</AppText>
        <AppText variant="bodySmall" color="textMuted" numberOfLines={2}>
          {body}
        </AppText>
        <AppText variant="caption" color={item.read ? 'textMuted' : 'accent'}>
          {time}
        </AppText>
      </View>
      <View style={[styles.marker, !item.read && styles.unreadMarker]} />
    </Card>
  );
});

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    gap: spacing.md,
    marginTop: spacing.sm,
    paddingVertical: spacing.md,
  },
  picture: {
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    borderRadius: PICTURE_SIZE / 2,
  },
  text: { flex: 1, gap: 2 },
  marker: { width: 10, height: 10, marginTop: 6, borderRadius: 5 },
  unreadMarker: { backgroundColor: colors.accent },
}));
