import { t } from '@lingui/core/macro';
import { parseISO } from 'date-fns/parseISO';
import { StyleSheet } from 'react-native';
import { TextFilter } from '../../components/history/TextFilter';
import {
  Chip,
  DateField,
  FieldError,
  PickerChip,
  Row,
  Stack,
  useLayout,
} from '../../design-system';
import { toDay } from '../../engine/dates';
import { isReversed, type MatchFilter } from '../../engine/history/filter';
import type { StatsOverview, TeamChoice } from '../../engine/stats/overview';
import { identityOf } from '../../presenters/teamIdentity';

export type StatsFilter = MatchFilter & { showsDates?: boolean };

type Props = {
  overview: StatsOverview;
  filter: StatsFilter;
  onChange: (filter: StatsFilter) => void;
};

const toOption = ({ id, name = identityOf().name, archived }: TeamChoice) => ({
  value: id,
  label: archived ? t`${name} (archived)` : name,
});

export function Filters({ overview, filter, onChange }: Props) {
  const change = (changes: StatsFilter) => onChange({ ...filter, ...changes });
  const { isNarrow } = useLayout();
  const { showsDates = false } = filter;
  const filtering = { history: overview.played, filter, onChange };
  const dateField = (end: 'from' | 'to', label: string) => (
    <DateField
      mode="date"
      label={label}
      blank={t`Any date`}
      value={filter[end] ? parseISO(filter[end]) : undefined}
      onChange={date => change({ [end]: toDay(date) })}
      style={styles.date}
    />
  );
  return (
    overview.ownTeams.length > 0 && (
      <Stack gap="sm">
        <Row gap="sm" wrap>
          <PickerChip
            label={t`Team`}
            options={overview.ownTeams.map(toOption)}
            value={overview.filter.teamId}
            onChange={teamId => change({ teamId })}
          />
          <TextFilter by="season" {...filtering} />
          <Chip
            label={t`Dates`}
            icon="calendar"
            iconOnly={isNarrow}
            selected={showsDates}
            onPress={() =>
              change({
                showsDates: !showsDates,
                from: undefined,
                to: undefined,
              })
            }
          />
          <TextFilter by="competition" {...filtering} />
          <PickerChip
            label={t`Opponent`}
            blank={t`All opponents`}
            options={overview.opponents.map(toOption)}
            value={filter.opponentId}
            onChange={opponentId => change({ opponentId })}
          />
        </Row>
        {showsDates && (
          <Row gap="sm">
            {dateField('from', t`From`)}
            {dateField('to', t`To`)}
          </Row>
        )}
        {isReversed(filter) && (
          <FieldError
            message={t`The start date is after the end date. Change one of them.`}
          />
        )}
      </Stack>
    )
  );
}

const styles = StyleSheet.create({ date: { flex: 1, maxWidth: 200 } });
