import { pageQuerySchema, pageSchema } from '../api/lists';
import {
  readAllQuerySchema,
  receivedNotificationSchema,
  readNotificationsSchema,
} from '../api/notifications';
import type { RouteTable } from './route';

export const NOTIFICATION_ROUTES = {
  listNotifications: {
    method: 'GET',
    path: '/me/notifications',
    summary: 'My notifications, newest first',
    whileSuspended: true,
    query: pageQuerySchema,
    response: pageSchema(receivedNotificationSchema),
  },
  markNotificationsRead: {
    method: 'POST',
    path: '/me/notifications/read',
    summary: 'Mark notifications as read',
    whileSuspended: true,
    body: readNotificationsSchema,
  },
  markAllNotificationsRead: {
    method: 'POST',
    path: '/me/notifications/read-all',
    summary: 'Mark all my notifications as read',
    whileSuspended: true,
    query: readAllQuerySchema,
  },
} satisfies RouteTable;
