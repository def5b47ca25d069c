import { Header, Screen } from '../../design-system';

export function TeamEditor() {
  return <Screen header={<Header title="TeamEditor" />}>{null}</Screen>;
}
