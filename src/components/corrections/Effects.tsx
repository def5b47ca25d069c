import { GuestTag, ListCard, ListRow, Text, Toggle } from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import type { MinutesChange } from '../../engine/match/queries/effects';
import {
  handoverOffer,
  minutesDetail,
  timeGained,
} from '../../presenters/corrections';
import { usePeople } from '../../store/matchHooks';
import type { HandoverOffers } from './useHandovers';

type Props = {
  record: MatchRecord;
  minutes: MinutesChange[];
  offers?: HandoverOffers;
};

/** Whose minutes a correction changes, and the events that can go along. */
export function Effects({ record, minutes, offers = [] }: Props) {
  const people = usePeople(record);
  return (
    minutes.length + offers.length > 0 && (
      <ListCard testID="effects">
        {minutes.map(change => {
          const person = people.get(change.personId)!;
          return (
            <ListRow
              key={person.id}
              title={person.shortName}
              tags={person.isGuest && <GuestTag />}
              detail={minutesDetail(change)}
              trailing={
                change.afterMs !== change.beforeMs && (
                  <Text variant="figure">{timeGained(change)}</Text>
                )
              }
            />
          );
        })}
        {offers.map(({ key, handover, isChosen, choose }) => (
          <Toggle
            key={key}
            {...handoverOffer(handover, people, record.match)}
            value={isChosen}
            onChange={choose}
          />
        ))}
      </ListCard>
    )
  );
}
