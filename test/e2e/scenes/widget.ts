import type { Scene } from './scene';
import { getControl, pressPanelButton } from '../preview';

export const widgetScenes: Scene[] = [
  {
    name: 'crash-recovery',
    prepare: async (page, { t }) => {
      await pressPanelButton(page, 'Cause render error');
      await getControl(page, t('common.crashAction')).waitFor();
    },
  },
];
