import { t } from '@lingui/core/macro';
import { ListCard, Toggle } from '../../design-system';

type Props = { value: boolean; onChange: (value: boolean) => void };

/** Offered when a correction would stop at the end of its period. */
export function CarryOn(props: Props) {
  return (
    <ListCard>
      <Toggle
        {...props}
        label={t`Carry on after the interval`}
        detail={t`Until the next change of these players`}
      />
    </ListCard>
  );
}
