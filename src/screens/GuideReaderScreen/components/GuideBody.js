import Markdown from 'react-native-markdown-display';
import { AppText } from '../../../components';
import {
  createStyles,
  fontFamilies,
  radii,
  spacing,
  typography,
} from '../../../theme';

const RENDER_RULES = {
  heading2: (node, children, _parents, styles) => (
    <AppText
      key={node.key}
      role="heading"
      variant="heading"
      style={styles.heading2}
    >
      {children}
    </AppText>
  ),
};

export function GuideBody({ markdown }) {
  return (
    <Markdown rules={RENDER_RULES} style={useMarkdownStyles()}>
      {markdown}
    </Markdown>
  );
}

const useMarkdownStyles = createStyles(({ colors }) => ({
  body: { ...typography.bodyLarge, color: colors.text },
  paragraph: { marginTop: spacing.sm, marginBottom: spacing.sm },
  heading2: { ...typography.heading, marginTop: spacing.xl },
  strong: { fontFamily: fontFamilies.semibold, fontWeight: 'normal' },
  list_item: { marginVertical: spacing.xs },
  bullet_list_icon: { marginLeft: 0, color: colors.accent },
  ordered_list_icon: {
    marginLeft: 0,
    color: colors.accent,
    fontFamily: fontFamilies.semibold,
  },
  blockquote: {
    marginLeft: 0,
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderLeftWidth: 0,
    borderRadius: radii.input,
    backgroundColor: colors.areas.language.tint,
    color: colors.areas.language.text,
    fontFamily: fontFamilies.display,
  },
}));
