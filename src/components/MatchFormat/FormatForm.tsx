import { t } from '@lingui/core/macro';
import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import {
  Button,
  FieldError,
  FormModal,
  ListCard,
  Section,
  Text,
} from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import type { RunCommand } from '../../engine/match/commands/command';
import { changeFormat } from '../../engine/match/commands/format';
import { rulesAtKickOff } from '../../engine/match/commands/setup';
import { acceptedOrTold } from '../../flows/acceptedOrTold';
import { refusalText } from '../../presenters/refusals';
import { useSettings } from '../../store/settings';
import { Effects } from '../corrections/Effects';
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
  const { minutes, refusal } = rehearse(
    record,
    isChanged ? command : undefined,
  );
  const save = () => (!isChanged || acceptedOrTold(run(command))) && onClose();

  return (
    <FormModal
      title={t`Format`}
      isDirty={isChanged}
      action={<PromptClock record={record} />}
      onClose={onClose}
      footer={
        <>
          <FieldError message={refusal && refusalText(refusal)} />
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
      <Text variant="caption" color="textSecond">
        {minutes.length > 0
          ? t`A period that ran to its end takes the new length. Those on court at the whistle gain or lose the difference.`
          : t`For this match only. Settings stay as they are.`}
      </Text>
      {minutes.length > 0 && (
        <Section title={t`Minutes`}>
          <Effects record={record} minutes={minutes} />
        </Section>
      )}
    </FormModal>
  );
}
