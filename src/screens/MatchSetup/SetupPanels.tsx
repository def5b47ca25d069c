import { t } from '@lingui/core/macro';
import { GuestModal } from '../../components/guests/GuestModal';
import { DetailsFields } from '../../components/MatchDetails/DetailsFields';
import type { DetailsForm } from '../../components/MatchDetails/detailsForm';
import { FormatForm } from '../../components/MatchFormat/FormatForm';
import { Button, FormModal, Menu } from '../../design-system';
import { rulesAtKickOff } from '../../engine/match/commands/setup';
import { formatInFull } from '../../presenters/periods';
import { usePeople } from '../../store/matchHooks';
import { useSettings } from '../../store/settings';
import { LeaveOutModal } from './LeaveOutModal';
import { MatchNumberModal } from './MatchNumberModal';
import type { Draft } from './useDraft';
import { useSetupLayout } from './useSetupLayout';

/** The last is the form for someone in the match, or for a new guest. */
export type SetupPanel =
  'menu' | 'details' | 'format' | 'leaveOut' | { personId?: string };

type Props = {
  draft: Draft;
  details: DetailsForm;
  onEnterResult: () => void;
  /** Given for a draft that has been saved. */
  onDelete?: () => void;
  panel: SetupPanel | undefined;
  onChange: (panel: SetupPanel | undefined) => void;
};

/** Setup's menu, and every form that opens over the page. */
export function SetupPanels({
  draft: { record, squad, run },
  details,
  onEnterResult,
  onDelete,
  panel,
  onChange,
}: Props) {
  const people = usePeople(record);
  const settings = useSettings();
  const { showsDetails } = useSetupLayout();
  const onClose = () => onChange(undefined);
  const form = { record, run, onClose };
  const closeIfGood = async () =>
    (await details.form.trigger(['competition', 'season', 'venue'])) &&
    onClose();

  switch (panel) {
    case undefined:
      return null;
    case 'menu':
      return (
        <Menu
          title={t`Match`}
          onClose={onClose}
          items={[
            !showsDetails && {
              label: t`Match details`,
              detail: t`Competition, season, date and venue`,
              icon: 'edit',
              onPress: () => onChange('details'),
            },
            {
              label: t`Format`,
              detail: formatInFull(rulesAtKickOff(record.match, settings)),
              icon: 'filters',
              onPress: () => onChange('format'),
            },
            record.players.length > 0 && {
              label: t`Leave out several`,
              detail: t`Pick everyone who is not playing`,
              icon: 'removePerson',
              onPress: () => onChange('leaveOut'),
            },
            {
              label: t`Enter a result`,
              detail: t`For a match that nobody timed`,
              icon: 'goal',
              onPress: onEnterResult,
            },
            onDelete && {
              label: t`Delete draft`,
              icon: 'delete',
              destructive: true,
              onPress: onDelete,
            },
          ]}
        />
      );
    case 'details':
      return showsDetails ? null : (
        <FormModal
          title={t`Match details`}
          onClose={closeIfGood}
          footer={
            <Button label={t`Done`} tone="primary" onPress={closeIfGood} />
          }
        >
          <DetailsFields details={details} />
        </FormModal>
      );
    case 'format':
      return <FormatForm {...form} />;
    case 'leaveOut':
      return <LeaveOutModal {...form} />;
    default: {
      const person = people.get(panel.personId ?? '');
      const player = squad.find(({ id }) => id === person?.playerId);
      return person && player ? (
        <MatchNumberModal {...form} person={person} player={player} />
      ) : (
        <GuestModal {...form} guestId={panel.personId} />
      );
    }
  }
}
