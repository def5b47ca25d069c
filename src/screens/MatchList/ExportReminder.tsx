import { plural, t } from '@lingui/core/macro';
import { memo } from 'react';
import {
  Icon,
  makeStyles,
  radius,
  size,
  space,
  Text,
  Touchable,
} from '../../design-system';
import type { MatchDigest } from '../../domain/digest';
import { resultsSinceExport } from '../../engine/history/unexported';
import { exportAllData } from '../../flows/files/exportFiles';
import { useSettings } from '../../store/settings';

const RESULTS_BEFORE_REMINDING = 5;

export const ExportReminder = memo(
  ({ history }: { history: MatchDigest[] }) => {
    const styles = useStyles();
    const count = useSettings(settings =>
      resultsSinceExport(history, settings, Date.now()),
    );
    return count < RESULTS_BEFORE_REMINDING ? null : (
      <Touchable
        testID="export-reminder"
        onPress={exportAllData}
        style={styles.line}
      >
        <Icon name="archive" size={18} color="textSecond" />
        <Text variant="label" color="textSecond" style={styles.words}>
          {plural(count, { other: '# results have no backup' })}
        </Text>
        <Text variant="eyebrow" color="action">{t`Export`}</Text>
      </Touchable>
    );
  },
);

const useStyles = makeStyles(colors => ({
  line: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.inset,
  },
  words: { flex: 1 },
}));
