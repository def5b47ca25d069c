import * as v from 'valibot';
import { asMessage } from '../../domain/fieldProblems';
import * as field from '../../domain/fields';
import {
  staffMemberSchema,
  teamSchema,
  type TeamRecord,
} from '../../domain/team';
import { accept, type Outcome } from '../outcome';

/** Returns the changed team, or says why it cannot be changed. */
export type TeamCommand = (record: TeamRecord) => Outcome<TeamRecord>;

const typedStaffMember = v.pipe(
  v.object({
    ...v.pick(staffMemberSchema, ['id', 'role']).entries,
    name: field.shortText,
  }),
  v.forward(
    v.check(
      ({ name, role }) => Boolean(name) || !role,
      asMessage({ code: 'noName' }),
    ),
    ['name'],
  ),
);

/** A staff row that was left blank is dropped. */
export const teamFormSchema = v.object({
  ...v.pick(teamSchema, ['name', 'shortName', 'colour', 'notes']).entries,
  staff: v.pipe(
    v.array(typedStaffMember),
    v.filterItems(({ name }) => Boolean(name)),
  ),
});

export type TypedTeam = v.InferInput<typeof teamFormSchema>;
export type TeamDetails = v.InferOutput<typeof teamFormSchema>;

export const editTeam =
  ({ staff, ...details }: TeamDetails): TeamCommand =>
  ({ team, players }) =>
    accept({
      team: { ...team, ...details },
      staff: staff.map(member => ({ ...member, teamId: team.id })),
      players,
    });

export const setArchived =
  (archived: boolean): TeamCommand =>
  record =>
    accept({ ...record, team: { ...record.team, archived } });
