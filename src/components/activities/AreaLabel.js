import { useTheme } from '../../theme';
import { strings } from '../../translations';
import { AppText } from '../primitives/AppText';

export function AreaLabel({ area }) {
  const { colors } = useTheme();
  return (
    <AppText variant="label" style={{ color: colors.areas[area].text }}>
      {strings.activities.areas[area]}
    </AppText>
  );
}
