import { t } from '@lingui/core/macro';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { PromptClock } from '../../components/prompts/ClockToggle';
import {
  Button,
  FormModal,
  Key,
  Row,
  Text,
  TextField,
} from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { MINUTE, SECOND } from '../../domain/time';
import { acceptedOrTold } from '../../flows/acceptedOrTold';
import {
  clockChangeText,
  stepAsFigure,
  stepInWords,
} from '../../presenters/clockSteps';
import { signed } from '../../presenters/figures';
import { runOnMatch } from '../../store/matches';
import { useClockDraft } from './useClockDraft';

const STEPS_MS = [-MINUTE, -10 * SECOND, -SECOND, SECOND, 10 * SECOND, MINUTE];
const REPEAT_MS = 160;

/** Counts every tap, and repeats while it is held. */
function StepKey({ ms, onStep }: { ms: number; onStep: (ms: number) => void }) {
  const [isHeld, setHeld] = useState(false);
  const repeat = useEffectEvent(() => onStep(ms));
  useEffect(() => {
    if (isHeld) {
      const timer = setInterval(() => repeat(), REPEAT_MS);
      return () => clearInterval(timer);
    }
  }, [isHeld]);
  const figure = stepAsFigure(ms);
  return (
    <Key
      label={stepInWords(ms, signed)}
      text={figure}
      large
      repeatable
      onPress={() => onStep(ms)}
      onLongPress={() => {
        onStep(ms);
        setHeld(true);
      }}
      onPressOut={() => setHeld(false)}
      style={[styles.step, { flex: figure.length + 2 }]}
    />
  );
}

type Props = { record: MatchRecord; onClose: () => void };

export function SetClockForm({ record, onClose }: Props) {
  const draft = useClockDraft(record);
  const [isTyping, setTyping] = useState(false);
  // Half-typed text is no mistake, so a problem is told at Done.
  const [problem, setProblem] = useState<string>();

  function done() {
    setProblem(draft.problem);
    const isSet =
      !draft.problem &&
      (!draft.command ||
        acceptedOrTold(runOnMatch(record.match.id, draft.command)));
    if (isSet) {
      onClose();
    }
  }

  return (
    <FormModal
      title={t`Set the clock`}
      note={t`As the hall shows it`}
      action={<PromptClock record={record} onStart={draft.command && done} />}
      isDirty={draft.deltaMs !== 0 || draft.typed !== ''}
      onClose={onClose}
      footer={<Button label={t`Done`} tone="primary" onPress={done} />}
    >
      <TextField
        label={t`Clock`}
        asFigure
        inputMode="decimal"
        returnKeyType="done"
        submitBehavior="submit"
        value={isTyping ? draft.typed : draft.typed || draft.shown}
        placeholder={draft.shown}
        error={draft.problem && problem}
        onFocus={() => setTyping(true)}
        onBlur={() => setTyping(false)}
        onChangeText={text => {
          setProblem(undefined);
          draft.type(text);
        }}
        onSubmitEditing={done}
      />
      <Row style={styles.steps}>
        {STEPS_MS.map(ms => (
          <StepKey key={ms} ms={ms} onStep={draft.step} />
        ))}
      </Row>
      <Text variant="caption" color="textSecond" style={styles.effect}>
        {clockChangeText(draft)}
      </Text>
    </FormModal>
  );
}

const styles = StyleSheet.create({
  steps: { gap: 7 },
  step: { minHeight: 54 },
  // Room for two lines, so that the keys stay under the finger.
  effect: { minHeight: 34, marginBottom: -12 },
});
