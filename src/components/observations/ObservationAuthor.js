import { StyleSheet, View } from 'react-native';
import { getAuthorTime } from '../../domain';
import { useAuthorName } from '../../hooks/useAuthorName';
import { strings } from '../../translations';
import { formatTime } from '../../utils/format';
import { AppText } from '../primitives/AppText';
import { Avatar } from '../primitives/Avatar';

/** Who wrote an observation, the time on their clock, and whether it is still unsent. */
export function ObservationAuthor({ observation }) {
  const authorName = useAuthorName(observation);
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
