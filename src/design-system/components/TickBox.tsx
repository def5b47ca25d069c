import { View } from 'react-native';
import { Touchable, type TouchableProps } from '../primitives/Touchable';
import { inkFrame, makeStyles, ruledRow } from '../themes/theme';
import { radius, size, space } from '../tokens/measures';

type Props = Pick<TouchableProps, 'style' | 'children' | 'testID'> & {
  label: string;
  /** Has a hairline above it, like the ListRow beside it. */
  ruled?: boolean;
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The box at the start of a row. Its children follow it, and are part of its target. */
export function TickBox({
  value,
  onChange,
  ruled,
  style,
  children,
  ...props
}: Props) {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.target, ruled && styles.ruled, style]}
    >
      <View style={[styles.box, value && styles.ticked]}>
        {value && <View style={styles.tick} />}
      </View>
      {children}
    </Touchable>
  );
}

const useStyles = makeStyles(colors => ({
  target: {
    minHeight: size.row,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  ruled: ruledRow(colors),
  box: {
    ...inkFrame(colors),
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tag,
  },
  ticked: { backgroundColor: colors.action },
  // Two borders cost far less than an icon, in a list that appears all at once.
  tick: {
    width: 7,
    height: 12,
    marginTop: -3,
    borderRightWidth: size.frame,
    borderBottomWidth: size.frame,
    borderColor: colors.onAction,
    transform: [{ rotate: '45deg' }],
  },
}));
