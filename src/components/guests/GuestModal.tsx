import { useState } from 'react';
import type { MatchRecord } from '../../domain/match';
import type { RunCommand } from '../../engine/match/commands/command';
import { usePeople } from '../../store/matchHooks';
import { AddGuestModal } from './AddGuestModal';
import { EditGuestModal } from './EditGuestModal';

type Props = {
  record: MatchRecord;
  run: RunCommand;
  /** Opens on this guest instead of on a new one. */
  guestId?: string;
  onClose: () => void;
};

export function GuestModal({ guestId, ...props }: Props) {
  const [editedId, setEditedId] = useState(guestId);
  const guest = usePeople(props.record).get(editedId ?? '');
  return guest ? (
    <EditGuestModal {...props} guest={guest} />
  ) : (
    <AddGuestModal {...props} onEdit={setEditedId} />
  );
}
