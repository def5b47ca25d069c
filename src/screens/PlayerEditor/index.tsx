import { Header, Screen } from '../../design-system';

export function PlayerEditor() {
  return <Screen header={<Header title="PlayerEditor" />}>{null}</Screen>;
}
