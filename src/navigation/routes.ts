import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { SortOrder, TableSource } from '@/services/results/ResultTable';

/** `anchor` is the id of a heading or a parameter on the page. */
export type TopicDetailParams = { topicId: string; anchor?: string };

export type ReferenceStackParams = {
  ReferenceHome: undefined;
  TopicDetail: TopicDetailParams;
};

export type MoreStackParams = {
  MoreHome: undefined;
  CustomHelp: undefined;
  CloudAccounts: undefined;
  News: undefined;
  Settings: undefined;
  TrustedKeys: undefined;
  About: undefined;
};

export type TabParams = {
  Servers: undefined;
  Scripts: undefined;
  Reference: NavigatorScreenParams<ReferenceStackParams> | undefined;
  More: NavigatorScreenParams<MoreStackParams> | undefined;
};

/** Screens of the root stack cover the tab bar. */
export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Console: { serverId: string };
  Overview: { serverId: string };
  Results: { serverId: string; title: string; source: TableSource; sortOrder?: SortOrder };
  TopicDetail: TopicDetailParams;
  /** `errorPosition` is one-based, and is marked and scrolled to. */
  ScriptEditor: { scriptId: string; errorPosition?: { line: number; column: number } };
  MultiRun: undefined;
  MultiRunOutput: { serverId: string };
  ServerForm: { serverId: string; isDuplicate?: boolean } | undefined;
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<RootStackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types useNavigation through this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging requires an interface.
    interface RootParamList extends RootStackParams {}
  }
}
