import { View } from 'react-native';
import { Icon } from '../primitives/Icon';
import { Touchable, type TouchableProps } from '../primitives/Touchable';
import { inkFrame, makeStyles } from '../themes/theme';
import { radius, size, space } from '../tokens/measures';

type Props = Pick<TouchableProps, 'style' | 'children' | 'testID'> & {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The box at the start of a row. Its children follow it, and are part of its target. */
export function TickBox({ value, onChange, style, children, ...props }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.target, style]}
    >
      <View style={[styles.box, value && styles.ticked]}>
        {value && <Icon name="check" size={16} color="onAction" />}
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
  box: {
    ...inkFrame(colors),
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tag,
  },
  ticked: { backgroundColor: colors.action },
}));
