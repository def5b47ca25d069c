import { t } from '@lingui/core/macro';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { DetailsForm } from '../../components/MatchDetails/detailsForm';
import { Icon, size, space, Stack, Text, Touchable } from '../../design-system';
import { formatToOffer } from '../../engine/history/formats';
import { changeFormat } from '../../engine/match/commands/format';
import { rulesAtKickOff } from '../../engine/match/commands/setup';
import { formatInFull } from '../../presenters/periods';
import { useHistory } from '../../store/history';
import { useSettings } from '../../store/settings';
import type { Draft } from './useDraft';

/** A row for a card that offers the format last set by hand in this competition, if there is one. */
export function useFormatOffer({ record, run }: Draft, { form }: DetailsForm) {
  const { match } = record;
  const competition = useWatch({ control: form.control, name: 'competition' });
  const rules = formatToOffer(
    useHistory() ?? [],
    { ...match, competition: competition ?? undefined },
    rulesAtKickOff(match, useSettings()),
  );
  return (
    rules &&
    !match.ownFormat && (
      <Touchable
        onPress={() => run(changeFormat({ settingsSnapshot: rules }))}
        style={styles.row}
      >
        <Stack fill>
          <Text variant="label" color="action">
            {t`Use the same format as before`}
          </Text>
          <Text variant="caption" color="textSecond">
            {formatInFull(rules)}
          </Text>
        </Stack>
        <Icon name="reopen" size={18} color="action" />
      </Touchable>
    )
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.lg,
    paddingVertical: space.xs,
  },
});
