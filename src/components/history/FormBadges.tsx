import { View } from 'react-native';
import { makeStyles, Row } from '../../design-system';
import type { Result } from '../../engine/match/queries/result';
import { ResultBadge } from './ResultBadge';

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
    <Row gap="xs" align="top">
      {form.map((result, index) => (
        <View
          key={index}
          style={
            index === form.length - 1 && [
              styles.latest,
              onSlab && styles.onSlab,
            ]
          }
        >
          <ResultBadge result={result} />
        </View>
      ))}
    </Row>
  );
}

const useStyles = makeStyles(colors => ({
  latest: { paddingBottom: 2, borderBottomWidth: 2, borderColor: colors.text },
  onSlab: { borderColor: colors.onSlab },
}));
