import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chevron } from '../primitives/Chevron';
import { Icon } from '../primitives/Icon';
import type { IconName } from '../primitives/icons';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { makeStyles } from '../themes/theme';
import { radius, size, space } from '../tokens/measures';

type FaceProps = {
  label: string;
  icon?: IconName;
  /** The label is then only spoken. */
  iconOnly?: boolean;
  /** Given only for a chip that is on or off; a screen reader then says which. */
  selected?: boolean;
  /** Greyed, but still there to be chosen. */
  muted?: boolean;
};

/** A chip's look alone, for a picker to lay its own touch target over. */
export function ChipFace({
  label,
  icon,
  iconOnly,
  selected,
  muted,
}: FaceProps) {
  const styles = useStyles();
  const ink = muted ? 'textSecond' : 'text';
  return (
    <View
      style={[styles.chip, selected && styles.selected, muted && styles.muted]}
    >
      {icon && <Icon name={icon} size={16} color={ink} />}
      {!iconOnly && (
        <Text variant="label" color={ink} numberOfLines={1}>
          {label}
        </Text>
      )}
    </View>
  );
}

/** A chip that opens a list. Its child takes the touch, and carries the words. */
export function MenuChip({
  label,
  selected,
  children,
}: Pick<FaceProps, 'label' | 'selected'> & { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.chip, selected && styles.selected]}>
      <Text variant="label" numberOfLines={1} aria-hidden>
        {label}
      </Text>
      <Chevron points="down" />
      {children}
    </View>
  );
}

export function Chip({
  onPress,
  ...face
}: FaceProps & { onPress: () => void }) {
  const styles = useStyles();
  return (
    <Touchable
      label={face.label}
      role={face.selected === undefined ? 'button' : 'checkbox'}
      aria-checked={face.selected}
      onPress={onPress}
      style={styles.target}
    >
      <ChipFace {...face} />
    </Touchable>
  );
}

const useStyles = makeStyles(colors => ({
  target: { maxWidth: '100%' },
  chip: {
    minHeight: size.touch,
    maxWidth: 280,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderWidth: size.frame,
    borderColor: colors.hairline,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.actionTint, borderColor: colors.frame },
  muted: { backgroundColor: colors.inset },
}));
