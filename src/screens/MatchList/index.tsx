import { Header, Screen } from '../../design-system';

export function MatchList() {
  return <Screen header={<Header title="MatchList" />}>{null}</Screen>;
}
