import { View } from 'react-native';
import { makeStyles, Row, space } from '../../design-system';
import type { Result } from '../../engine/match/queries/result';
import { BADGE_SIDE, ResultBadge } from './ResultBadge';

/** The last results in the order they were played, with a line under the latest. Whatever holds it says `formInWords`. */
export function FormBadges({
  form,
  onSlab,
}: {
  form: Result[];
  onSlab?: boolean;
}) {
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.form}>
      {form.map((result, index) => (
        <ResultBadge key={index} result={result} />
      ))}
      {form.length > 0 && (
        <View style={[styles.latest, onSlab && styles.onSlab]} />
      )}
    </Row>
  );
}

const useStyles = makeStyles(colors => ({
  form: { paddingBottom: space.xs },
  latest: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: BADGE_SIDE,
    height: 2,
    backgroundColor: colors.text,
  },
  onSlab: { backgroundColor: colors.onSlab },
}));
