import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useContentWidth } from '../../hooks/useContentWidth';
import { Scene } from '../../illustrations';
import { createStyles, spacing, useTheme } from '../../theme';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

const MAX_PICTURE_HEIGHT = 340;
// Keeps the tallest objects clear of the header's buttons.
const PICTURE_TOP_MARGIN = 28;

/** A screen that opens on a full-width scene. Its header floats over the scene and turns opaque on scroll. */
export function SceneScreen({
  scene,
  area,
  isModal,
  columnSize,
  headerActions,
  footer,
  children,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const pictureHeight = Math.min(
    MAX_PICTURE_HEIGHT,
    useWindowDimensions().height * 0.28,
  );
  const { gutterWidth } = useContentWidth(columnSize);
  const [isPictureHidden, setIsPictureHidden] = useState(false);

  return (
    <Screen
      hasTopInset={false}
      columnSize={columnSize}
      footer={footer}
      contentStyle={styles.content}
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) =>
        setIsPictureHidden(
          nativeEvent.contentOffset.y > pictureHeight - 2 * PICTURE_TOP_MARGIN,
        )
      }
      header={
        <View
          style={[
            styles.header,
            isPictureHidden && styles.opaqueHeader,
            { paddingTop: insets.top, paddingHorizontal: gutterWidth },
          ]}
        >
          <ScreenHeader isModal={isModal}>{headerActions}</ScreenHeader>
        </View>
      }
    >
      <View
        style={{
          marginHorizontal: -(gutterWidth + spacing.screen),
          paddingTop: insets.top + PICTURE_TOP_MARGIN,
          backgroundColor: colors.areas[area].tint,
        }}
      >
        <Scene scene={scene} area={area} style={{ height: pictureHeight }} />
      </View>
      {children}
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  opaqueHeader: { backgroundColor: colors.background },
  content: { paddingTop: 0 },
}));
