import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { getAuthorTime } from '../domain';
import { selectMemberById } from '../state';
import { strings } from '../translations';
import { formatTime } from '../utils/format';
import { AppText } from './AppText';
import { Avatar } from './Avatar';

/** Who wrote an observation, the time on their clock, and whether it is still unsent. */
export function ObservationAuthor({ observation }) {
  const author = useSelector(state =>
    selectMemberById(state, observation.authorId),
  );
  const authorName = author?.displayName ?? strings.common.formerMember;
  return (
    <View style={styles.row}>
      <Avatar name={authorName} size={24} />
      <AppText variant="caption" color="textMuted" style={styles.text}>
        {authorName} · {formatTime(getAuthorTime(observation))}
        {observation.isPending && ` · ${strings.sync.waiting}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
