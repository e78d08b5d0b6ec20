import { Children } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme';
import { Card } from '../primitives/Card';

/** A card of rows with a divider between them. */
export function ListGroup({ children }) {
  const styles = useStyles();
  return (
    <Card isFlush>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.dividedRow}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
}));
