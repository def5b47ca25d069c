import { Text } from '../../design-system';

/** Small print, if there is any. */
export const Note = ({ text }: { text: string | undefined }) =>
  text ? (
    <Text variant="caption" color="textSecond">
      {text}
    </Text>
  ) : null;
