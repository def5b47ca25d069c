import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Chevron } from '../primitives/Chevron';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { makeStyles, ruledRow } from '../themes/theme';
import type { ColorRole } from '../tokens/colors';
import { size, space } from '../tokens/measures';

type Props = {
  title: string;
  titleColor?: ColorRole;
  /** Tags that follow the title. */
  tags?: ReactNode;
  detail?: string;
  /** Cuts the detail short where it would wrap. */
  oneLine?: boolean;
  warning?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Ends in an arrow, which says that it leads on. */
  leadsOn?: boolean;
  onPress?: () => void;
  /** What a screen reader says; without it, the row's text. */
  label?: string;
  /** The row whose detail is showing beside the list. */
  selected?: boolean;
  /** Has a hairline above it, where no ListCard draws one. */
  ruled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function ListRow(props: Props) {
  const { title, titleColor, detail, warning, onPress, selected, testID } =
    props;
  const styles = useStyles();
  const style = [
    styles.row,
    props.ruled && styles.ruled,
    selected && styles.selected,
    props.style,
  ];
  const isAlone = !props.tags && !detail && !warning;
  const name = (
    <Text
      variant="name"
      color={titleColor}
      numberOfLines={2}
      style={isAlone && styles.words}
    >
      {title}
    </Text>
  );
  const content = (
    <>
      {props.leading}
      {isAlone ? (
        name
      ) : (
        <View style={styles.words}>
          {props.tags ? (
            <Row gap="xs">
              {name}
              {props.tags}
            </Row>
          ) : (
            name
          )}
          {detail ? (
            <Text
              variant="caption"
              color="textSecond"
              numberOfLines={props.oneLine ? 1 : 3}
            >
              {detail}
            </Text>
          ) : null}
          {warning ? (
            <Text variant="caption" color="danger">
              {warning}
            </Text>
          ) : null}
        </View>
      )}
      {props.trailing}
      {props.leadsOn && <Chevron points="onward" />}
    </>
  );
  return onPress ? (
    <Touchable
      label={props.label}
      aria-expanded={selected}
      onPress={onPress}
      style={style}
      testID={testID}
    >
      {content}
    </Touchable>
  ) : (
    <View style={style} testID={testID}>
      {content}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  row: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs + 1,
  },
  ruled: ruledRow(colors),
  selected: { backgroundColor: colors.actionTint },
  words: { flex: 1, minWidth: 0 },
}));
