import { View } from 'react-native';
import { makeStyles, radius, Text } from '../../design-system';
import type { Result } from '../../engine/match/queries/result';
import { resultLetter } from '../../presenters/names';

/** W, D or L. Whatever holds it carries the word. */
export function ResultBadge({ result }: { result: Result }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, styles[result]]}>
      <Text variant="figureSmall" color="white" allowFontScaling={false}>
        {resultLetter(result)}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  badge: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tag,
  },
  win: { backgroundColor: colors.win },
  draw: { backgroundColor: colors.draw },
  loss: { backgroundColor: colors.loss },
}));
