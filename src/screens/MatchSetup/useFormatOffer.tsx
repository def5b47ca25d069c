import { t } from '@lingui/core/macro';
import { useWatch } from 'react-hook-form';
import type { DetailsForm } from '../../components/MatchDetails/detailsForm';
import { formatToOffer } from '../../engine/history/formats';
import { changeFormat } from '../../engine/match/commands/format';
import { rulesAtKickOff } from '../../engine/match/commands/setup';
import { formatInFull } from '../../presenters/periods';
import { useHistory } from '../../store/history';
import { useSettings } from '../../store/settings';
import { OfferRow } from './OfferRow';
import type { Draft } from './useDraft';

/** A row for a card that offers the format last set by hand in this competition, if there is one. */
export function useFormatOffer({ record, run }: Draft, { form }: DetailsForm) {
  const { match } = record;
  const competition = useWatch({ control: form.control, name: 'competition' });
  const rules = formatToOffer(
    useHistory() ?? [],
    { ...match, competition: competition ?? undefined },
    rulesAtKickOff(match, useSettings()),
  );
  return (
    rules &&
    !match.ownFormat && (
      <OfferRow
        title={t`Use the same format as before`}
        detail={formatInFull(rules)}
        icon="reopen"
        onPress={() => run(changeFormat({ settingsSnapshot: rules }))}
      />
    )
  );
}
