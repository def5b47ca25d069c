import { t } from '@lingui/core/macro';
import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  FieldError,
  FormModal,
  ListCard,
  Text,
} from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import type { RunCommand } from '../../engine/match/commands/command';
import { changeFormat } from '../../engine/match/commands/format';
import { rulesAtKickOff } from '../../engine/match/commands/setup';
import { timePlayedMs } from '../../engine/match/queries/reading';
import { acceptedOrTold } from '../../flows/acceptedOrTold';
import { formatElapsed } from '../../presenters/figures';
import { refusalText } from '../../presenters/refusals';
import { useSettings } from '../../store/settings';
import { rehearse } from '../corrections/rehearse';
import { PromptClock } from '../prompts/ClockToggle';
import { extraTimeSteppers, formatSteppers } from './steppers';

type Props = { record: MatchRecord; run: RunCommand; onClose: () => void };

/** One match's format. What it would cut off, or do to the minutes, shows before it is saved. */
export function FormatForm({ record, run, onClose }: Props) {
  const { match } = record;
  const settings = useSettings();
  const recorded =
    match.status === 'setup'
      ? rulesAtKickOff(match, settings)
      : match.settingsSnapshot;
  const [rules, setRules] = useState(recorded);
  const [extraTime, setExtraTime] = useState(match.extraTime);
  const isChanged = !isEqual([rules, extraTime], [recorded, match.extraTime]);
  const command = changeFormat({ settingsSnapshot: rules, extraTime });
  const { after, minutes, refusal } = rehearse(
    record,
    isChanged ? command : undefined,
  );
  const played = formatElapsed(timePlayedMs(record, Date.now()));
  const playedAfter = formatElapsed(timePlayedMs(after, Date.now()));
  const save = () => (!isChanged || acceptedOrTold(run(command))) && onClose();

  return (
    <FormModal
      title={t`Format`}
      isDirty={isChanged}
      action={<PromptClock record={record} />}
      onClose={onClose}
      footer={
        <>
          <View style={styles.outcome}>
            {refusal ? (
              <FieldError message={refusalText(refusal)} />
            ) : (
              <Text variant="label" color="textSecond" aria-live="polite">
                {minutes.length > 0
                  ? t`${played} played becomes ${playedAfter}. Those on court at the end of a period gain or lose the difference.`
                  : t`For this match only. Settings stay as they are.`}
              </Text>
            )}
          </View>
          <Button
            label={t`Save`}
            tone="primary"
            disabled={Boolean(refusal)}
            onPress={save}
          />
        </>
      }
    >
      {extraTime && (
        <ListCard>
          {extraTimeSteppers(extraTime, changes =>
            setExtraTime({ ...extraTime, ...changes }),
          )}
        </ListCard>
      )}
      <ListCard>
        {formatSteppers(rules, changes => setRules({ ...rules, ...changes }))}
      </ListCard>
    </FormModal>
  );
}

const styles = StyleSheet.create({
  // Room for three lines, so that a message does not move the steppers under the finger.
  outcome: { minHeight: 54, justifyContent: 'center' },
});
