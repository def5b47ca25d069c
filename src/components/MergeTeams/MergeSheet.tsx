import { plural, t } from '@lingui/core/macro';
import invert from 'lodash/invert';
import { useState } from 'react';
import {
  Button,
  FormModal,
  ListCard,
  Section,
  Text,
} from '../../design-system';
import { pairByName } from '../../engine/merging/pairing';
import type { OpenMerge } from '../../flows/teams/mergeTeams';
import { DAYS_KEPT } from '../../storage/recentlyDeleted';
import { PairList } from './PairList';
import { SideChoice } from './SideChoice';

export function MergeSheet({ sides, answer }: OpenMerge) {
  const [{ staying, going, pairs }, choose] = useState(() => ({
    staying: sides[0],
    going: sides[1],
    pairs: pairByName(sides[0].members, sides[1].members),
  }));
  const { name } = staying.record.team;
  const paired = Object.keys(pairs).length;
  const total = going.members.length;
  const swap = () =>
    choose({ staying: going, going: staying, pairs: invert(pairs) });

  return (
    <FormModal
      title={t`Merge teams`}
      onClose={() => answer()}
      footer={
        <Button
          testID="confirm"
          label={t`Merge`}
          tone="primary"
          icon="merge"
          onPress={() =>
            answer({ staying: staying.record, going: going.record, pairs })
          }
        />
      }
    >
      <Section title={t`Which one stays?`}>
        <ListCard role="radiogroup" aria-label={t`Which one stays?`}>
          {sides.map(side => (
            <SideChoice
              key={side.record.team.id}
              side={side}
              stays={side === staying}
              onPress={() => side === going && swap()}
            />
          ))}
        </ListCard>
        <Text variant="caption" color="textSecond">
          {t`${name} keeps its name and shirt numbers, and gains the other’s matches, players, staff and notes.`}
        </Text>
      </Section>
      {total > 0 && staying.members.length > 0 && (
        <Section title={t`Who is who · ${paired} of ${total} paired`}>
          <PairList
            key={going.record.team.id}
            going={going.members}
            staying={staying.members}
            pairs={pairs}
            onChange={next => choose({ staying, going, pairs: next })}
          />
        </Section>
      )}
      <Text variant="caption" color="textSecond">
        {plural(DAYS_KEPT, {
          other:
            'The other team waits in Recently deleted for # days, with its matches as they are now.',
        })}
      </Text>
    </FormModal>
  );
}
