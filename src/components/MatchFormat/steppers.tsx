import { t } from '@lingui/core/macro';
import {
  EXTRA_TIME_RANGES,
  RULE_RANGES,
  type ExtraTime,
} from '../../domain/settings';
import { Stepper } from './Stepper';

const countsIn =
  <Rule extends string>(
    ranges: Record<Rule, readonly [number, number]>,
    values: Record<NoInfer<Rule>, number>,
    onChange: (changes: Partial<Record<NoInfer<Rule>, number>>) => void,
  ) =>
  (rule: Rule) => ({
    value: values[rule],
    limits: ranges[rule],
    onChange: (value: number) =>
      onChange({ [rule]: value } as Record<Rule, number>),
  });

type Rules = Record<keyof typeof RULE_RANGES, number>;

/** A format as rows of a ListCard, in Settings and for one match. */
export function formatSteppers(
  rules: Rules,
  onChange: (changes: Partial<Rules>) => void,
) {
  const count = countsIn(RULE_RANGES, rules, onChange);
  return [
    <Stepper
      key="periodMin"
      label={t`Period length`}
      decrease={t`Decrease period length`}
      increase={t`Increase period length`}
      detail={t`In minutes`}
      {...count('periodMin')}
    />,
    <Stepper
      key="periods"
      label={t`Periods`}
      decrease={t`Decrease periods`}
      increase={t`Increase periods`}
      {...count('periods')}
    />,
    <Stepper
      key="timeouts"
      label={t`Timeouts`}
      decrease={t`Decrease timeouts`}
      increase={t`Increase timeouts`}
      detail={t`Per team and period`}
      {...count('timeouts')}
    />,
    <Stepper
      key="foulThreshold"
      label={t`Foul warning`}
      decrease={t`Decrease foul warning`}
      increase={t`Increase foul warning`}
      detail={t`Free kicks above this`}
      {...count('foulThreshold')}
    />,
  ];
}

export function extraTimeSteppers(
  extraTime: ExtraTime,
  onChange: (changes: Partial<ExtraTime>) => void,
) {
  const count = countsIn(EXTRA_TIME_RANGES, extraTime, onChange);
  return [
    <Stepper
      key="periodMin"
      label={t`Extra period length`}
      decrease={t`Decrease extra period length`}
      increase={t`Increase extra period length`}
      detail={t`In minutes`}
      {...count('periodMin')}
    />,
    <Stepper
      key="periods"
      label={t`Extra periods`}
      decrease={t`Decrease extra periods`}
      increase={t`Increase extra periods`}
      {...count('periods')}
    />,
  ];
}
