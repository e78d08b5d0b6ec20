import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Touchable } from '../../../components';
import { getSymbolColor, Glyph } from '../../../exercises/handwriting';
import { palette } from '../../../theme';

const MAX_TILE_COUNT = 5;
const TILE_SIZE = 64;
const FACE = { x: 5, y: 5, width: 54, height: 54, rx: 14 };

/** The page of letters or numerals that contains the selected one. */
export function SymbolTiles({ parts, selectedIndex, onSelect }) {
  const pageCount = Math.ceil(parts.length / MAX_TILE_COUNT);
  const pageSize = Math.ceil(parts.length / pageCount);
  const firstIndex = selectedIndex - (selectedIndex % pageSize);

  return (
    <View role="radiogroup" style={styles.row}>
      {parts
        .slice(firstIndex, firstIndex + pageSize)
        .map(({ symbol }, offset) => {
          const isSelected = firstIndex + offset === selectedIndex;
          return (
            <Touchable
              key={symbol}
              role="radio"
              aria-label={symbol}
              aria-checked={isSelected}
              onPress={() => onSelect(firstIndex + offset)}
            >
              <Svg width={TILE_SIZE} height={TILE_SIZE}>
                {isSelected && (
                  <Rect
                    x={1.5}
                    y={1.5}
                    width={61}
                    height={61}
                    rx={17}
                    fill="none"
                    stroke={palette.walnut.base}
                    strokeWidth={3}
                  />
                )}
                <Rect {...FACE} fill={palette.white.base} />
                <Rect
                  {...FACE}
                  fill={getSymbolColor(symbol).base}
                  fillOpacity={0.55}
                />
                <Glyph
                  symbol={symbol}
                  x={32}
                  y={32}
                  size={28}
                  color={palette.charcoal.base}
                  strokeWidth={21}
                />
              </Svg>
            </Touchable>
          );
        })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
});
