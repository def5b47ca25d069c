import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { MatchRecord } from './domain/match';
import type { Player, Team } from './domain/team';
import type { MatchFilter } from './engine/history/filter';

/** In Teams and in Stats. */
export type PlayerPageParams = {
  Player: MatchFilter & { teamId: string; playerId: string };
};

export type StatsStackParams = PlayerPageParams & { StatsHome: undefined };

export type TeamsStackParams = PlayerPageParams & {
  TeamList: undefined;
  TeamDetail: { teamId: string };
};

export type SettingsStackParams = {
  SettingsHome: undefined;
  Info: undefined;
  RecentlyDeleted: undefined;
};

export type TabParams = {
  Teams: NavigatorScreenParams<TeamsStackParams> | undefined;
  Matches: undefined;
  Stats: undefined;
  Settings: NavigatorScreenParams<SettingsStackParams> | undefined;
};

export type RootParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  TeamEditor: { teamId: string } | { kind: Team['kind'] };
  PlayerEditor: {
    teamId: string;
    playerId?: string;
    /** Starts a new player from a guest's details. */
    guest?: Pick<Player, 'name' | 'number' | 'position' | 'guestIdentity'>;
  };
  AddList: { teamId: string };
  /** A new match for a team, a saved draft, or the match that follows another. */
  MatchSetup: { teamId?: string; draftId?: string; afterId?: string };
  /** Setup's draft, which need not be stored, or a result that has been entered before. */
  EnterResult: { record: MatchRecord };
  /** Live, the interval or the summary, as the match stands. */
  Match: {
    matchId: string;
    /** Leaving returns to the page that listed it, and not to Matches. */
    fromList?: boolean;
  };
};

export type RootScreenProps<Name extends keyof RootParams> =
  NativeStackScreenProps<RootParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootParams {}
  }
}
