import { useState } from 'react';
import type { MatchRecord } from '../../domain/match';
import { guestIn } from '../../engine/guests/roster';
import type { RunCommand } from '../../engine/match/commands/command';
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
  const guest = guestIn(props.record, editedId);
  return guest ? (
    <EditGuestModal {...props} guest={guest} />
  ) : (
    <AddGuestModal {...props} onEdit={setEditedId} />
  );
}
