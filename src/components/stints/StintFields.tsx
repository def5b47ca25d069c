import { t } from '@lingui/core/macro';
import { memo } from 'react';
import { useFormState, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Row } from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { endOfPeriod } from '../../engine/match/queries/stints';
import { byShirtNumber } from '../../engine/teams/squad';
import { periodOptions, personOption } from '../../presenters/corrections';
import { usePeople } from '../../store/matchHooks';
import { TimeField } from '../corrections/TimeField';
import { FormPicker } from '../forms/FormPicker';
import { NOBODY, type ParsedStint, type TypedStint } from './stintForm';

type Props = {
  record: MatchRecord;
  control: Control<TypedStint, unknown, ParsedStint>;
  /** The stint stays with its player, and only its ends move. */
  isKept: boolean;
  isNew: boolean;
  period: number;
};

export const StintFields = memo((props: Props) => {
  const { record, control, isKept, isNew, period } = props;
  const { errors } = useFormState({ control });
  const options = [
    ...byShirtNumber([...usePeople(record).values()]).map(personOption),
    { value: NOBODY, label: t`Nobody` },
  ];
  const picker = { control, options, style: styles.field };
  return (
    <>
      <Row gap="sm" align="top">
        <FormPicker {...picker} name="played" label={t`Who played`} />
        {isKept ? (
          <FormPicker
            {...picker}
            key="partner"
            name="partner"
            label={t`Changed with`}
            blank={t`As in the log`}
          />
        ) : (
          <FormPicker
            {...picker}
            key="replaced"
            name="replaced"
            label={t`In place of`}
          />
        )}
      </Row>
      <Row gap="sm" align="top">
        {isNew && (
          <FormPicker
            control={control}
            name="period"
            label={t`Period`}
            style={styles.period}
            options={periodOptions(record.match, record.match.currentPeriod)}
          />
        )}
        <TimeField
          control={control}
          name="from"
          label={t({ message: 'From', context: 'a time in a match' })}
          error={Boolean(errors.from)}
        />
        <TimeField
          control={control}
          name="to"
          label={t({ message: 'To', context: 'a time in a match' })}
          placeholder={
            endOfPeriod(record, period)
              ? t({ message: 'End', context: 'of a period' })
              : t`Now`
          }
          error={Boolean(errors.to)}
        />
      </Row>
    </>
  );
});

const styles = StyleSheet.create({
  field: { flex: 1, minWidth: 0 },
  period: { flex: 1.5, minWidth: 0 },
});
