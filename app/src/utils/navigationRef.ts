import { createNavigationContainerRef } from '@react-navigation/native';
import type { StackRoutes } from '@/navigation/routes';

/** Navigates from outside a screen, as when a banner is tapped. */
export const navigationRef = createNavigationContainerRef<StackRoutes>();
