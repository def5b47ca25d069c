import type { ReactNode } from 'react';
import {
  StyleSheet,
  type StyleProp,
  type TextProps,
  type ViewStyle,
} from 'react-native';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { size } from '../tokens/measures';

type Props = {
  title: string;
  /** A LinkButton at the end of the title's line. */
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** A section's title alone, over the rows of a list. */
export const Heading = (props: Pick<TextProps, 'children' | 'style'>) => (
  <Text
    {...props}
    variant="eyebrow"
    color="textSecond"
    role="heading"
    numberOfLines={1}
  />
);

export function Section({ title, action, style, children }: Props) {
  const heading = <Heading>{title}</Heading>;
  return (
    <Stack gap={action ? undefined : 'sm'} style={style}>
      {action ? (
        <Row gap="sm" style={styles.line}>
          {heading}
          {action}
        </Row>
      ) : (
        heading
      )}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: size.touch, justifyContent: 'space-between' },
});
