import { useOpenMerge } from '../../flows/teams/mergeTeams';
import { MergeSheet } from './MergeSheet';

/** Shows two teams and who is who in them, before anything is merged. */
export function MergeTeams() {
  const open = useOpenMerge(state => state.open);
  return open ? <MergeSheet {...open} /> : null;
}
