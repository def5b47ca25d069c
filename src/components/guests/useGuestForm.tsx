import { useMemo } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import type { Match, MatchRecord } from '../../domain/match';
import { asOffered, guestOffers } from '../../engine/guests/offers';
import {
  clashInMatch,
  guestFormSchema,
  type Guest,
} from '../../engine/guests/roster';
import { useHistory } from '../../store/history';
import { useAllTeams } from '../../store/teams';
import { resolverFor } from '../forms/resolverFor';
import { ShirtFields } from '../forms/ShirtFields';

export const guestAsTyped = (guest?: Guest) => ({
  name: guest?.name ?? '',
  number: String(guest?.number ?? ''),
  position: guest?.position ?? null,
});

function useGuestOffers({ id, teamId }: Match) {
  const history = useHistory();
  const teams = useAllTeams();
  return useMemo(
    () => guestOffers({ id, teamId }, history ?? [], teams),
    [id, teamId, history, teams],
  );
}

/** The form for a new guest or for `guest`, its fields, and the people that it may mean. */
export function useGuestForm(
  record: MatchRecord,
  guest?: Guest & { id: string },
) {
  const form = useForm({
    resolver: resolverFor(guestFormSchema),
    defaultValues: guestAsTyped(guest),
  });
  const offers = useGuestOffers(record.match);
  const fields = (
    <FormProvider {...form}>
      <ShirtFields
        clashOf={number => clashInMatch(record, number, guest?.id)}
      />
    </FormProvider>
  );
  return {
    form,
    fields,
    offers,
    identify: (typed: Guest) => asOffered(typed, offers, record),
  };
}
