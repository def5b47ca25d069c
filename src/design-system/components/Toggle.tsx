import { View } from 'react-native';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';
import { inkFrame, makeStyles } from '../themes/theme';
import { radius } from '../tokens/measures';
import { ListRow } from './ListRow';

type Props = {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
};

/** A row of a ListCard that switches something on or off. */
export function Toggle({ label, detail, value, onChange }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={value}
      repeatable
      onPress={() => onChange(!value)}
    >
      <ListRow
        title={label}
        detail={detail}
        trailing={
          <View style={[styles.track, value && styles.trackOn]}>
            <View style={[styles.thumb, value && styles.thumbOn]}>
              {value && <Icon name="check" size={16} color="action" />}
            </View>
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = makeStyles(colors => ({
  track: {
    ...inkFrame(colors),
    width: 52,
    padding: 2,
    borderRadius: radius.control,
    backgroundColor: colors.inset,
  },
  trackOn: { backgroundColor: colors.action, alignItems: 'flex-end' },
  thumb: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tag,
    backgroundColor: colors.textSecond,
  },
  thumbOn: { backgroundColor: colors.onAction },
}));
