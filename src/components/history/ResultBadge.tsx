import { memo } from 'react';
import { makeStyles, radius, Text } from '../../design-system';
import type { Result } from '../../engine/match/queries/result';
import { resultLetter } from '../../presenters/names';

export const BADGE_SIDE = 28;

/** W, D or L. Whatever holds it carries the word. */
export const ResultBadge = memo(({ result }: { result: Result }) => {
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
});

const useStyles = makeStyles(colors => ({
  badge: {
    width: BADGE_SIDE,
    lineHeight: BADGE_SIDE,
    borderRadius: radius.tag,
  },
  win: { backgroundColor: colors.win },
  draw: { backgroundColor: colors.draw },
  loss: { backgroundColor: colors.loss },
}));
