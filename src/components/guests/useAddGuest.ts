import { useState } from 'react';
import * as v from 'valibot';
import { showToast } from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { isSamePerson } from '../../engine/guests/identity';
import type { Offer } from '../../engine/guests/offers';
import {
  addGuest,
  clashInMatch,
  guestFormSchema,
  guestsIn,
  removeFromMatch,
  withFreeNumber,
} from '../../engine/guests/roster';
import type { RunCommand } from '../../engine/match/commands/command';
import { acceptedOrTold } from '../../flows/acceptedOrTold';
import { isWelcome } from '../../flows/arriving';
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

  async function seat(wanted: Offer, shortName = wanted.name) {
    if (!(await isWelcome(wanted, record))) {
      return false;
    }
    const guest = withFreeNumber(record, wanted);
    const outcome = run(addGuest(guest));
    if (!acceptedOrTold(outcome)) {
      return false;
    }
    const numberNote =
      wanted.number && wanted.number !== guest.number
        ? numberChanged(shortName, wanted.number, guest.number)
        : undefined;
    if (staysOpen) {
      const seated = outcome.value.players
        .slice(-1)
        .map(({ id }) => ({ id, numberNote }));
      setAdded(earlier => [...earlier, ...seated]);
      form.reset(guestAsTyped(), { keepFieldsRef: true });
    } else {
      onClose();
      numberNote && showToast(numberNote);
    }
    return true;
  }

  /** A number or position that has been typed goes before the offered one. */
  function addOffered(offer: Labelled<Offer>) {
    const { name, shortName } = offer;
    const typed = v.safeParse(guestFormSchema, { ...form.getValues(), name });
    if (!typed.success) {
      return form.trigger('number', { shouldFocus: true });
    }
    const { number = offer.number, position = offer.position } = typed.output;
    return seat({ ...offer, number, position }, shortName);
  }

  function toggle(offer: Labelled<Offer>) {
    const listed = guestsIn(record).find(guest => isSamePerson(guest, offer));
    return listed
      ? acceptedOrTold(run(removeFromMatch(listed.id)))
      : addOffered(offer);
  }

  const addTyped = (next?: () => void) =>
    form.handleSubmit(async typed => {
      if (clashInMatch(record, typed.number)) {
        // It is already written under the number.
        form.setFocus('number');
      } else if (await seat(identify(typed))) {
        next?.();
      }
    })();

  return {
    form,
    fields,
    offers,
    staysOpen,
    added,
    toggle,
    submit: () => addTyped(),
    /** A guest who has been typed and not yet added is not lost. */
    finish: () => (form.formState.isDirty ? addTyped(onClose) : onClose()),
  };
}
