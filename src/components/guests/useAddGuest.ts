import { useState } from 'react';
import * as v from 'valibot';
import { showToast } from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { isSamePerson } from '../../engine/guests/identity';
import type { Offer } from '../../engine/guests/offers';
import {
  addGuest,
  guestFormSchema,
  guestsIn,
  removeFromMatch,
  withFreeNumber,
  type Guest,
} from '../../engine/guests/roster';
import type { RunCommand } from '../../engine/match/commands/command';
import { acceptedOrTold, showRefusal } from '../../flows/acceptedOrTold';
import { askIfUnavailable } from '../../flows/askIfUnavailable';
import { numberChanged, type Labelled } from '../../presenters/guests';
import { guestAsTyped, useGuestForm } from './useGuestForm';

type Added = { id: string; numberNote?: string };

/** The ways to add a guest. In setup the form stays open for the next; otherwise one closes it. */
export function useAddGuest(
  record: MatchRecord,
  run: RunCommand,
  onClose: () => void,
) {
  const { form, fields, offers, identify } = useGuestForm(record);
  const [added, setAdded] = useState<Added[]>([]);
  const staysOpen = record.match.status === 'setup';

  function seat(guest: Guest, numberNote?: string) {
    const outcome = run(addGuest(guest));
    if (!outcome.ok) {
      // A clash is already written under the number.
      outcome.reason.code === 'numberTakenInMatch'
        ? form.setFocus('number')
        : showRefusal(outcome);
    } else if (staysOpen) {
      const seated = outcome.value.players
        .slice(-1)
        .map(({ id }) => ({ id, numberNote }));
      setAdded(earlier => [...earlier, ...seated]);
      form.reset(guestAsTyped(), { keepFieldsRef: true });
    } else {
      onClose();
      numberNote && showToast(numberNote);
    }
    return outcome.ok;
  }

  /** A number or position that has been typed goes before the offered one. */
  async function addOffered(offer: Labelled<Offer>) {
    const { name, shortName, availability = 'available' } = offer;
    const typed = v.safeParse(guestFormSchema, { ...form.getValues(), name });
    if (!typed.success) {
      form.trigger('number', { shouldFocus: true });
    } else if (await askIfUnavailable({ name, availability })) {
      const { number = offer.number, position = offer.position } = typed.output;
      const guest = withFreeNumber(record, { ...offer, number, position });
      seat(
        guest,
        number && number !== guest.number
          ? numberChanged(shortName, number, guest.number)
          : undefined,
      );
    }
  }

  function toggle(offer: Labelled<Offer>) {
    const listed = guestsIn(record).find(guest => isSamePerson(guest, offer));
    return listed
      ? acceptedOrTold(run(removeFromMatch(listed.id)))
      : addOffered(offer);
  }

  const submit = form.handleSubmit(typed => seat(identify(typed)));
  const submitAndClose = form.handleSubmit(
    typed => seat(identify(typed)) && onClose(),
  );

  return {
    form,
    fields,
    offers,
    staysOpen,
    added,
    toggle,
    submit,
    /** A guest who has been typed and not yet added is not lost. */
    finish: () => (form.formState.isDirty ? submitAndClose() : onClose()),
  };
}
