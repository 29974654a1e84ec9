import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { RequestSegment } from '@releve/core';

export type TabRoutes = {
  Browse: undefined;
  /** `repeatId` names a request of one's own from which to fill the form. */
  Post: { repeatId?: string } | undefined;
  MyRequests:
    { segment?: RequestSegment; postedId?: string; alsoPostedId?: string; postedCount?: number } | undefined;
  MyCovers: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Request: { id: string };
  RequestEdit: { id: string };
  Notifications: undefined;
  Earnings: undefined;
  ProfileEdit: undefined;
  Certifications: undefined;
  /** `replacedId` names a certification to renew or send again, from which to fill the form. */
  CertificationNew: { replacedId: string } | undefined;
  Document: { id: string };
  Availability: undefined;
  Timetable: undefined;
  TimetableEntry: { id?: string } | undefined;
  Away: undefined;
  Batch: { id: string };
  Password: undefined;
  Blocks: undefined;
  Credits: undefined;
  Reports: undefined;
  Members: undefined;
  Member: { id: string };
  Figures: undefined;
  ReviewQueue: undefined;
  ReviewDocument: { id: string };
};

export type StackProps<Name extends keyof StackRoutes> = StackScreenProps<StackRoutes, Name>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackProps<'Tabs'>
>;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type -- how React Navigation learns the routes */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
