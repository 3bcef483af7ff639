import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { corner, paletteStyles, space } from '@/theme';

interface GroupedRowProps {
  first: boolean;
  last: boolean;
  children: ReactNode;
}

/** One row's slice of a card, for long lists that draw their rows one at a time. */
export function GroupedRow({ first, last, children }: GroupedRowProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.slice, first && styles.first, last && styles.last]}>{children}</View>;
}

interface RowGroupProps {
  /** Runs from edge to edge with no card around it, as rows in a sheet do. */
  bare?: boolean;
  children: ReactNode;
}

/** A card of rows with a hairline between them. */
export function RowGroup({ bare, children }: RowGroupProps): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={bare && styles.bare}>
      {rows.map((row, index) =>
        bare ? (
          <View key={row.key}>
            {index > 0 && <View style={styles.hairline} />}
            {row}
          </View>
        ) : (
          <GroupedRow key={row.key} first={index === 0} last={index === rows.length - 1}>
            {row}
          </GroupedRow>
        ),
      )}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  slice: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: corner.md, borderTopRightRadius: corner.md },
  last: { borderBottomLeftRadius: corner.md, borderBottomRightRadius: corner.md },
  bare: { marginHorizontal: -space.lg },
  hairline: { height: 1, marginHorizontal: space.lg, backgroundColor: palette.line },
}));
