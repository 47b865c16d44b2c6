import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStylesHook, radii, spacing } from '../../theme';

export function Card({ style, ...props }: ViewProps) {
  const styles = useCardStyles();
  return <View {...props} style={[styles.surface, styles.padded, style]} />;
}

/** A card of rows, with a divider between each two. */
export function ListCard({ children }: { children: ReactNode }) {
  const styles = useCardStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.surface, styles.list]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a `ListCard` that is drawn by a virtualized list. The list must have no `gap`. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps) {
  const styles = useCardStyles();
  return (
    <View
      style={[
        styles.surface,
        styles.list,
        isFirst ? styles.firstSegment : styles.openTop,
        !isLast && styles.openBottom,
      ]}
    >
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

/** `surface` and `padded` also give a `Touchable` the look of a card. */
export const useCardStyles = createStylesHook((colors) => ({
  surface: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  list: { paddingHorizontal: spacing.lg },
  firstSegment: { marginTop: spacing.md },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  divider: { height: 1, backgroundColor: colors.border },
}));
