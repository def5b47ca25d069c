import { makeStyles, radius, Text } from '../../design-system';
import type { Result } from '../../engine/match/queries/result';
import { resultLetter } from '../../presenters/names';

/** W, D or L. Whatever holds it carries the word. */
export function ResultBadge({ result }: { result: Result }) {
  const styles = useStyles();
  return (
    <Text
      variant="figureSmall"
      color="white"
      align="center"
      allowFontScaling={false}
      style={[styles.badge, styles[result]]}
    >
      {resultLetter(result)}
    </Text>
  );
}

const useStyles = makeStyles(colors => ({
  badge: {
    width: 28,
    lineHeight: 28,
    borderRadius: radius.tag,
    overflow: 'hidden',
  },
  win: { backgroundColor: colors.win },
  draw: { backgroundColor: colors.draw },
  loss: { backgroundColor: colors.loss },
}));
