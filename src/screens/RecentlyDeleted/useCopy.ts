import { useEffect, useState } from 'react';
import type { TeamOrMatch } from '../../engine/files/onDevice';
import type { DeletedKey } from '../../storage/keys';
import { repository } from '../../store/persistence';

/** What Recently deleted holds under a key: undefined while it is read, and null if it cannot be. */
export function useCopy(key: DeletedKey | undefined) {
  const [copy, setCopy] = useState<TeamOrMatch | null>();
  useEffect(() => {
    if (key) {
      repository()
        .load(key)
        .then(setCopy, () => setCopy(null));
    }
  }, [key]);
  return copy;
}
