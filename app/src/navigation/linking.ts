import type { LinkingOptions } from '@react-navigation/native';
import { APP_PATH, batchPagePath, REQUEST_SEGMENTS, requestPagePath, REVIEW_PAGE_PATH } from '@releve/core';
import { getLinkingURL } from 'expo-linking';
import { Linking } from 'react-native';
import { serverUrl } from '@/api/serverUrl';
import { onSignOut } from '@/stores/session';
import { navigationRef } from '@/utils/navigationRef';
import { forgetLink } from './forgetLink';
import type { StackRoutes } from './routes';

const segmentNamed = (name: string) => REQUEST_SEGMENTS.find((segment) => segment === name);

// A link may come while Welcome is showing. On iOS, expo-linking remembers only the first https link.
let latestLink: string | null = null;
Linking.addEventListener('url', ({ url }) => {
  latestLink = url;
});

/** The same paths serve the web app and the phone app, which takes them after the server's address or `releve:/`. */
export const linking: LinkingOptions<StackRoutes> = {
  prefixes: ['releve://', new URL(serverUrl).origin],
  getInitialURL: () => latestLink ?? getLinkingURL(),
  config: {
    path: APP_PATH,
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Browse: 'browse',
          Post: 'post',
          MyRequests: { path: 'requests', parse: { segment: segmentNamed, postedCount: Number } },
          MyCovers: 'covers',
          Settings: 'settings',
        },
      },
      Request: requestPagePath(':id').slice(APP_PATH.length),
      RequestEdit: 'class/:id/edit',
      Notifications: 'notifications',
      Earnings: 'earnings',
      ProfileEdit: 'profile',
      Certifications: 'certifications',
      CertificationNew: 'certifications/new',
      Document: 'certifications/document/:id',
      Availability: 'availability',
      Timetable: 'timetable',
      TimetableEntry: 'timetable/class',
      Away: 'away',
      Batch: batchPagePath(':id').slice(APP_PATH.length),
      Password: 'password',
      Blocks: 'blocked',
      Credits: 'credits',
      Reports: 'reports',
      Members: 'members',
      Member: 'members/:id',
      Figures: 'figures',
      ReviewQueue: REVIEW_PAGE_PATH.slice(APP_PATH.length),
      ReviewDocument: 'review/:id',
    },
  },
};

// A mailed link may meet a session that has ended, and must outlast the sign-in that follows.
// Any other page was the previous account's.
onSignOut(() => {
  if (
    !navigationRef.isReady() ||
    ['Request', 'Batch', 'ReviewQueue'].includes(navigationRef.getCurrentRoute()?.name ?? '')
  )
    return;
  latestLink = null;
  forgetLink();
});
