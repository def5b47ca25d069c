import { FormProvider, useForm } from 'react-hook-form';
import type { MatchRecord } from '../../domain/match';
import {
  clashInMatch,
  guestFormSchema,
  type Guest,
} from '../../engine/guests/roster';
import { resolverFor } from '../forms/resolverFor';
import { ShirtFields } from '../forms/ShirtFields';

export const guestAsTyped = (guest?: Guest) => ({
  name: guest?.name ?? '',
  number: String(guest?.number ?? ''),
  position: guest?.position ?? null,
});

/** The form for a new guest or for `guest`, and its fields. */
export function useGuestForm(
  record: MatchRecord,
  guest?: Guest & { id: string },
) {
  const form = useForm({
    resolver: resolverFor(guestFormSchema),
    defaultValues: guestAsTyped(guest),
  });
  const fields = (
    <FormProvider {...form}>
      <ShirtFields
        clashOf={number => clashInMatch(record, number, guest?.id)}
      />
    </FormProvider>
  );
  return { form, fields };
}
