import { withSession } from './focus';
import { withSettings, type Scene } from './scene';
import { getControl } from '../preview';

const PERMISSION_KEY = 'ringlow-dev/notification-permission';

const firstStartScene: Omit<Scene, 'name'> = {
  path: '/focus',
  getData: (data) => withSettings(withSession(data, 0), { hasSeenNotificationExplanation: false }),
};

export const notificationsScenes: Scene[] = [
  {
    name: 'notifications-explanation',
    ...firstStartScene,
    storage: { [PERMISSION_KEY]: 'undetermined' },
  },
  {
    name: 'notifications-refused',
    ...firstStartScene,
    storage: { [PERMISSION_KEY]: 'denied' },
    prepare: (page, { t }) => getControl(page, t('notifications.allow')).click(),
  },
  { name: 'notifications-denied', path: '/settings', storage: { [PERMISSION_KEY]: 'denied' } },
  { name: 'notifications-inexact', path: '/settings', storage: { [PERMISSION_KEY]: 'inexact' } },
];
