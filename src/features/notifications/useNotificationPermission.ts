import { useEffect } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { memoizeByReference } from '@/domain/memoize';
import type { NotificationPermission } from '@/shared/services/notifier';
import type { AppStore } from '@/shared/store/appState';
import { useRuntime } from '@/shared/store/RuntimeContext';

import { syncAlerts } from './syncAlerts';

/** One value per app store, so that a request from one component updates the others. */
const getPermissionStore = memoizeByReference((_store: AppStore) =>
  createStore<{ permission: NotificationPermission | null }>(() => ({ permission: null })),
);

/** Returns the permission, or null until it is read. It is read again on return to the app. */
export function useNotificationPermission() {
  const runtime = useRuntime();
  const { notifier, appVisibility } = runtime.services;
  const permissionStore = getPermissionStore(runtime.store);

  useEffect(() => {
    async function readPermission(): Promise<void> {
      permissionStore.setState({ permission: await notifier.permission() });
    }
    void readPermission();
    return appVisibility.subscribe((isVisible) => {
      if (isVisible) void readPermission();
    });
  }, [notifier, appVisibility, permissionStore]);

  /** Shows the system prompt, then schedules the alerts that were waiting for it. */
  async function requestPermission(): Promise<NotificationPermission> {
    const permission = await notifier.requestPermission();
    permissionStore.setState({ permission });
    await syncAlerts(runtime);
    return permission;
  }

  return { permission: useStore(permissionStore, (state) => state.permission), requestPermission };
}
