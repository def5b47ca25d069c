import { t } from '@lingui/core/macro';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Chip,
  Icon,
  Picker,
  Row,
  Section,
  size,
  Text,
} from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { isSamePerson } from '../../engine/guests/identity';
import type { GuestOffers, Offer } from '../../engine/guests/offers';
import { guestsIn } from '../../engine/guests/roster';
import { hasText } from '../../engine/text';
import { labelled, type Labelled } from '../../presenters/guests';
import { arrivalChip } from './arrivalChip';

/** Typing a name finds the others. */
const EARLIER_GUESTS_SHOWN = 6;

type Props = {
  record: MatchRecord;
  offers: GuestOffers;
  /** The name typed so far. */
  typed: string;
  /** Those in the match stay in place, ticked. */
  showsAdded: boolean;
  onPress: (offer: Labelled<Offer>) => void;
};

/** Earlier guests and one other team's players, or everyone who fits a typed name. */
export function GuestOfferList({
  record,
  offers: { earlier, lenders },
  typed,
  showsAdded,
  onPress,
}: Props) {
  const [chosenId, setChosenId] = useState<string>();
  const lenderId = chosenId ?? lenders[0]?.team.id;
  const isSearching = typed.trim() !== '';
  const guests = guestsIn(record);
  const isAdded = (offer: Offer) =>
    guests.some(guest => isSamePerson(guest, offer));
  const fitting = (people: Offer[]) =>
    labelled(people).filter(
      offer => hasText(offer.name, typed) && (showsAdded || !isAdded(offer)),
    );

  const group = (
    key: string,
    title: string,
    people: Labelled<Offer>[],
    action?: ReactNode,
  ) =>
    (people.length > 0 || action) && (
      <Section key={key} title={title} action={action}>
        <Row gap="sm" wrap>
          {people.map(offer => (
            <Chip
              key={offer.guestIdentity}
              {...(isAdded(offer)
                ? { label: offer.label, icon: 'check', selected: true }
                : arrivalChip(offer.label, offer.availability))}
              onPress={() => onPress(offer)}
            />
          ))}
        </Row>
      </Section>
    );
  const otherTeams = lenders.length > 1 && !isSearching && (
    <Picker
      label={t`Other teams`}
      options={lenders.map(({ team }) => ({
        value: team.id,
        label: team.name,
      }))}
      value={lenderId}
      onChange={setChosenId}
    >
      <Row gap="xs" style={styles.otherTeams}>
        <Text
          variant="button"
          color="action"
          style={styles.link}
        >{t`Other teams`}</Text>
        <Icon name="expand" size={16} color="action" />
      </Row>
    </Picker>
  );

  return (
    <>
      {group(
        'earlier',
        t`Played with you before`,
        fitting(earlier).slice(0, EARLIER_GUESTS_SHOWN),
      )}
      {lenders
        .filter(({ team }) => isSearching || team.id === lenderId)
        .map(lender =>
          group(
            lender.team.id,
            t`From ${lender.team.name}`,
            fitting(lender.guests),
            otherTeams,
          ),
        )}
    </>
  );
}

const styles = StyleSheet.create({
  otherTeams: { minHeight: size.touch },
  link: { fontSize: 16 },
});
