import { t } from '@lingui/core/macro';
import { addMonths } from 'date-fns/addMonths';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isToday } from 'date-fns/isToday';
import { set } from 'date-fns/set';
import { useState } from 'react';
import { View } from 'react-native';
import { formatDate, weeksAround } from '../../i18n/dates';
import { spokenList } from '../../i18n/phrases';
import { IconButton } from '../components/IconButton';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { makeStyles } from '../themes/theme';
import { space } from '../tokens/measures';
import { Cell } from './Cell';
import { PickerDialog } from './PickerDialog';
import { useEntry, type PickerProps } from './useEntry';

/** Changes the day of `value` and keeps its time. A tap on a day chooses it at once. */
export function DateDialog(props: PickerProps) {
  const styles = useStyles();
  const entry = useEntry('typedDate', props);
  // Pages are counted from a date, so that typing another one turns the calendar to it.
  const [paging, setPaging] = useState({ from: entry.date, pages: 0 });
  const pages = paging.from === entry.date ? paging.pages : 0;
  const month = addMonths(entry.date, pages);
  const weeks = weeksAround(month);
  const turn = (by: number) => ({
    color: 'onSlab' as const,
    repeatable: true,
    onPress: () => setPaging({ from: entry.date, pages: pages + by }),
  });
  const steps = (
    <Row style={styles.steps}>
      <IconButton {...turn(-1)} icon="back" label={t`Previous month`} />
      <Text variant="title" color="onSlab" aria-live="polite" numberOfLines={1}>
        {formatDate(month, 'month')}
      </Text>
      <IconButton {...turn(1)} icon="forward" label={t`Next month`} />
    </Row>
  );
  return (
    <PickerDialog label={props.label} entry={entry} steps={steps}>
      <Row aria-hidden style={styles.weekdays}>
        {weeks[0]?.map(day => (
          <Text
            key={day.getDay()}
            variant="eyebrow"
            color="textSecond"
            align="center"
            style={styles.weekday}
          >
            {formatDate(day, 'weekday')}
          </Text>
        ))}
      </Row>
      <View role="radiogroup" aria-label={formatDate(month, 'month')}>
        {weeks.map((week, row) => (
          <Row key={row}>
            {week.map(day => (
              <Cell
                key={day.getDay()}
                label={spokenList(
                  formatDate(day, 'fullDate'),
                  isToday(day) && t`Today`,
                )}
                text={`${day.getDate()}`}
                isChosen={entry.isReadable && isSameDay(day, entry.date)}
                isRinged={isToday(day)}
                isFaint={!isSameMonth(day, month)}
                onPress={() =>
                  entry.choose(
                    set(entry.date, {
                      year: day.getFullYear(),
                      month: day.getMonth(),
                      date: day.getDate(),
                    }),
                  )
                }
              />
            ))}
          </Row>
        ))}
      </View>
    </PickerDialog>
  );
}

const useStyles = makeStyles(colors => ({
  steps: {
    justifyContent: 'space-between',
    marginHorizontal: -space.lg,
    padding: space.xs,
    borderTopWidth: 1,
    borderColor: colors.inkSecond,
  },
  weekdays: { paddingBottom: space.xs },
  weekday: { flex: 1 },
}));
