import { Children, Fragment, isValidElement, memo } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';
import { inkFrame, makeStyles } from '../themes/theme';
import { radius, space } from '../tokens/measures';

/** A framed card with padding. Cards are not nested. */
export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View {...props} style={[styles.card, styles.padded, style]} />;
}

const Hairline = memo(() => <View style={useStyles().hairline} />);

type ListProps = ViewProps & {
  /** Fills its space, and scrolls inside its frame. */
  scrolls?: boolean;
  /** Goes on from a ListCardSlice above it. */
  continues?: boolean;
};

/** One framed card with a hairline between its rows. */
export function ListCard({
  style,
  scrolls,
  continues,
  children,
  ...props
}: ListProps) {
  const styles = useStyles();
  const rows = Children.toArray(children).map((row, index) => (
    <Fragment key={isValidElement(row) ? row.key : index}>
      {index > 0 && <Hairline />}
      {row}
    </Fragment>
  ));
  return (
    <View
      {...props}
      style={[
        styles.card,
        styles.clips,
        scrolls && styles.fill,
        continues && styles.openTop,
        style,
      ]}
    >
      {scrolls ? <ScrollView tabIndex={0}>{rows}</ScrollView> : rows}
    </View>
  );
}

type SliceProps = ViewProps & { isFirst: boolean; isLast: boolean };

/** One row's part of a ListCard, for lists that draw only the rows in view. Rows after the first are `ruled`. */
export function ListCardSlice({
  isFirst,
  isLast,
  style,
  ...props
}: SliceProps) {
  const styles = useStyles();
  return (
    <View
      {...props}
      style={[
        styles.card,
        (isFirst || isLast) && styles.clips,
        !isFirst && styles.openTop,
        !isLast && styles.openBottom,
        style,
      ]}
    />
  );
}

const useStyles = makeStyles(colors => ({
  card: {
    ...inkFrame(colors),
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  clips: { overflow: 'hidden' },
  fill: { flex: 1 },
  padded: { padding: space.md },
  hairline: { height: 1, backgroundColor: colors.hairline },
  openTop: {
    borderTopWidth: 0,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  openBottom: {
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
}));
