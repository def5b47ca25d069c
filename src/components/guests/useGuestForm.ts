import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm, useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { typedShirtNumber } from '../../domain/fields';
import type { MatchRecord } from '../../domain/match';
import {
  clashInMatch,
  guestFormSchema,
  type Guest,
} from '../../engine/guests/roster';

export const guestAsTyped = (guest?: Guest) => ({
  name: guest?.name ?? '',
  number: String(guest?.number ?? ''),
  position: guest?.position ?? null,
});

/** The form for a new guest or for `guest`, and any clash of the number typed so far. */
export function useGuestForm(
  record: MatchRecord,
  guest?: Guest & { id: string },
) {
  const form = useForm({
    resolver: valibotResolver(guestFormSchema),
    defaultValues: guestAsTyped(guest),
  });
  const number = v.safeParse(
    typedShirtNumber,
    useWatch({ control: form.control, name: 'number' }),
  );
  const clash = number.success
    ? clashInMatch(record, number.output, guest?.id)
    : undefined;
  return { form, clash };
}
