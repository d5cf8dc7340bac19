import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { EpgEvent } from '@/models/epgEvent';
import type { StreamTarget } from '@/models/stream';

export const TAB_NAMES = ['Channels', 'Guide', 'Search', 'Recordings', 'Status'] as const;

export type TabName = (typeof TAB_NAMES)[number];

export type TabParamList = Record<TabName, undefined>;

/** The screens of the active server. They keep the navigation rail. */
export type MainParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ChannelDetail: { channelUuid: string };
  /** The whole event, because a search result is in no guide window. */
  EventDetail: { event: EpgEvent };
  RecordingDetail: { recordingUuid: string };
  Log: undefined;
  Muxes: undefined;
  Settings: undefined;
};

/** The screens that cover the whole window. */
export type RootParamList = {
  Main: NavigatorScreenParams<MainParamList> | undefined;
  Servers: undefined;
  ServerForm: { serverId: string } | undefined;
  MediaCentreForm: { mediaCentreId: string } | undefined;
  PlaySheet: { target: StreamTarget };
  /** Without `startSeconds`, a partly watched recording offers to resume. */
  Player: { target: StreamTarget; startSeconds?: number };
};

type AppParamList = RootParamList & MainParamList;

export type ScreenProps<Name extends keyof AppParamList> = NativeStackScreenProps<
  AppParamList,
  Name
>;

declare global {
  // React Navigation reads the types of `useNavigation` from this namespace.
  namespace ReactNavigation {
    interface RootParamList extends AppParamList {}
  }
}
