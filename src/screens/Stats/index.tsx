import { Header, Screen } from '../../design-system';

export function Stats() {
  return <Screen header={<Header title="Stats" />}>{null}</Screen>;
}
