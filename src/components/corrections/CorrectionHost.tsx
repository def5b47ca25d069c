import { useEffect } from 'react';
import { CorrectionPanel } from './CorrectionPanel';
import { closeCorrections, useOpenCorrections } from './openCorrection';

/** Holds the open correction above the screens, whose layouts are rebuilt when the device turns. */
export function CorrectionHost() {
  const { matchId, trail } = useOpenCorrections();
  useEffect(() => closeCorrections, []);
  const correction = trail.at(-1);
  return (
    correction && (
      <CorrectionPanel
        key={trail.length}
        matchId={matchId}
        correction={correction}
      />
    )
  );
}
