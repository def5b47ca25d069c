import type { StyleProp, ViewStyle } from 'react-native';
import type { TeamRecord } from '../../domain/team';

export type ProfileProps = {
  record: TeamRecord;
  /** There is room for two columns. */
  roomy: boolean;
  contentStyle: StyleProp<ViewStyle>;
};
