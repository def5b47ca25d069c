import { Header, Screen } from '../../design-system';

export function Settings() {
  return <Screen header={<Header title="Settings" />}>{null}</Screen>;
}
