import { Header, Screen } from '../../design-system';

export function TeamDetail() {
  return <Screen header={<Header title="TeamDetail" />}>{null}</Screen>;
}
