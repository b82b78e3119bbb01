import type { AppData } from '@/domain/appData';

import { withSettings, type Scene } from './scene';
import { buildData, buildProject, buildTask } from '../../builders';
import { getControl, pressPanelButton } from '../preview';

function createSwitchStorage(switches: Record<string, string>): Record<string, string> {
  return { 'ringlow-dev/upgrade': JSON.stringify({ state: switches, version: 0 }) };
}

function withPro(data: AppData): AppData {
  return withSettings(data, { isPro: true });
}

function createPurchaseScene(name: string, outcome: string): Scene {
  return {
    name,
    path: '/upgrade',
    prepare: async (page) => {
      const purchaseButton = getControl(page, /2\.99/);
      await purchaseButton.waitFor();
      await pressPanelButton(page, outcome);
      await purchaseButton.click();
    },
  };
}

export const upgradeScenes: Scene[] = [
  { name: 'upgrade', path: '/upgrade' },
  { name: 'upgrade-loading', path: '/upgrade', storage: createSwitchStorage({ outcome: 'hang' }) },
  {
    name: 'upgrade-offline',
    path: '/upgrade',
    storage: createSwitchStorage({ outcome: 'offline' }),
  },
  {
    name: 'upgrade-unavailable',
    path: '/upgrade',
    storage: createSwitchStorage({ outcome: 'unavailable' }),
  },
  createPurchaseScene('upgrade-purchasing', 'hang'),
  createPurchaseScene('upgrade-pending', 'pending'),
  createPurchaseScene('upgrade-failed', 'fail'),
  {
    name: 'upgrade-nothing-to-restore',
    path: '/upgrade',
    prepare: (page, { t }) => getControl(page, t('upgrade.restore')).click(),
  },
  { name: 'upgrade-active', path: '/upgrade', getData: withPro },
  { name: 'upgrade-terms', path: '/terms', height: 1300 },
  {
    name: 'limit-projects',
    path: '/project/new',
    getData: (data) => ({ ...data, projects: [buildProject(), buildProject(), buildProject()] }),
    prepare: async (page, { t }) => {
      await page.getByRole('textbox').first().fill('Portfolio');
      await getControl(page, t('common.save')).click();
    },
  },
  {
    name: 'limit-themes',
    path: '/settings',
    prepare: (page, { t }) =>
      getControl(page, t('upgrade.needsPro', { name: t('upgrade.theme_iris') }), 'radio').click(),
  },
  {
    name: 'ad-promotion',
    getData: ({ settings }) => buildData({ settings, tasks: [buildTask()] }),
    storage: createSwitchStorage({ adContent: 'promotion' }),
  },
  {
    name: 'theme-custom',
    path: '/settings',
    getData: (data) => withSettings(withPro(data), { theme: 'custom', customAccent: '#EA580C' }),
  },
  { name: 'theme-editor', path: '/settings/accent', getData: withPro },
  {
    name: 'theme-editor-invalid',
    path: '/settings/accent',
    getData: withPro,
    prepare: async (page, { t }) => {
      await getControl(page, t('upgrade.hexCode'), 'textbox').fill('12');
      await getControl(page, t('upgrade.applyAccent')).click();
    },
  },
  ...['lagoon', 'ember', 'iris', 'berry', 'moss'].map((theme) => ({
    name: `theme-${theme}`,
    getData: (data: AppData) => withSettings(withPro(data), { theme }),
  })),
];
