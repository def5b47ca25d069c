import { Header, Screen } from '../../design-system';

export function TeamList() {
  return <Screen header={<Header title="TeamList" />}>{null}</Screen>;
}
