import { Header, Screen } from '../../design-system';

export function Info() {
  return <Screen header={<Header title="Info" />}>{null}</Screen>;
}
