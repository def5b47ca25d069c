import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { makeStyles } from '../themes/theme';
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
  onPress?: () => void;
  /** What a screen reader says; without it, the row's text. */
  label?: string;
  /** The row whose detail is showing beside the list. */
  selected?: boolean;
  testID?: string;
};

export function ListRow(props: Props) {
  const { title, titleColor, detail, warning, onPress, selected, testID } =
    props;
  const styles = useStyles();
  const style = [styles.row, selected && styles.selected];
  const content = (
    <>
      {props.leading}
      <Stack fill>
        <Row gap="xs">
          <Text variant="name" color={titleColor} numberOfLines={2}>
            {title}
          </Text>
          {props.tags}
        </Row>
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
      </Stack>
      {props.trailing}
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
  selected: { backgroundColor: colors.actionTint },
}));
