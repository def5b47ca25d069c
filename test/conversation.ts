import { useOpenQuestion } from '../src/design-system/overlays/confirmation';
import { useToast } from '../src/design-system/overlays/toast';
import { pairByName } from '../src/engine/merging/pairing';
import { useOpenPreview } from '../src/flows/files/askHowToImport';
import { useProgress } from '../src/flows/files/progress';
import { useOpenMerge } from '../src/flows/teams/mergeTeams';
import { choicesFor, previewHeading } from '../src/presenters/files/preview';

/**
 * Runs a flow with no screen, pressing these buttons in turn and then Cancel.
 * Returns every question and toast.
 */
export async function answering(flow, ...buttons) {
  const said = [];
  const stops = [
    useToast.subscribe(({ toast }) => toast && said.push(toast.message)),
    useOpenQuestion.subscribe(({ question }) => {
      if (question) {
        said.push(`${question.title}: ${question.message}`);
        const button = buttons.shift() ?? 'Cancel';
        question.answer(
          ['confirm', 'alternative', 'third'].find(
            key => question[key] === button,
          ),
        );
      }
    }),
    useOpenPreview.subscribe(({ open }) => {
      if (open) {
        said.push(previewHeading(open.preview).title);
        const button = buttons.shift();
        open.answer(
          choicesFor(open.preview).find(({ label }) => label === button)
            ?.choice,
        );
      }
    }),
    useOpenMerge.subscribe(({ open }) => {
      if (open) {
        said.push('Merge teams');
        const [staying, going] = open.sides;
        const pairs = pairByName(staying.members, going.members);
        const order = { staying: staying.record, going: going.record, pairs };
        open.answer(buttons.shift() === 'Merge' ? order : undefined);
      }
    }),
  ];
  await flow().finally(() => stops.forEach(stop => stop()));
  expect(buttons).toEqual([]);
  expect(useProgress.getState().progress).toBeUndefined();
  return said;
}

export const saying = (...parts) =>
  parts.map(part => expect.stringMatching(part));
