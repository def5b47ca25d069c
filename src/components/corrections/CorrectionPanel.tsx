import { runOnMatch } from '../../store/matches';
import { useMatch } from '../../store/matchHooks';
import { EventEditor } from '../EventEditor';
import { FormatForm } from '../MatchFormat/FormatForm';
import { MinutesList } from '../stints/MinutesList';
import { StintEditor } from '../stints/StintEditor';
import { StintList } from '../stints/StintList';
import { closeCorrections, stepBack, type Correction } from './openCorrection';
import { PeriodLengthEditor } from './PeriodLengthEditor';

export function CorrectionPanel({
  matchId,
  correction,
}: {
  matchId?: string;
  correction: Correction;
}) {
  const record = useMatch(matchId);
  if (!record) {
    return null;
  }
  const panel = { record, onClose: stepBack };
  switch (correction.of) {
    case 'event':
      return <EventEditor {...panel} events={correction.events} />;
    case 'format':
      return (
        <FormatForm
          {...panel}
          run={command => runOnMatch(record.match.id, command)}
        />
      );
    case 'minutes':
      return <MinutesList {...panel} />;
    case 'player':
      return <StintList {...panel} personId={correction.personId} />;
    case 'stint':
    case 'missedStint':
      return (
        <StintEditor
          {...panel}
          subject={correction}
          onSaved={closeCorrections}
        />
      );
    case 'periodLength':
      return <PeriodLengthEditor {...panel} period={correction.period} />;
  }
}
