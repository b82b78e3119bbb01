import { MINUTE_MS } from '@/domain/time';

import { createWidgetSnapshot } from './widgetSnapshot';
import { createWidgetTimeline } from './widgetTimeline';
import { buildActiveSession, buildTask, NOW_MS } from '../../../test/builders';
import { buildWidgetContext } from '../../../test/widgetBuilders';

test.each([
  ['empty', 'en', 'Ringlow', 'Pick one thing to focus on.', 'Add task'],
  ['next', 'en', 'Next best session', '40 min', 'Start'],
  ['running', 'en', 'Focusing', 'Ends at 10:25', 'Open timer'],
  ['paused', 'en', 'Paused', '15:00 left', 'Open timer'],
  ['break', 'en', 'Break', 'Back at 10:05', 'Open timer'],
  ['empty', 'fr', 'Ringlow', 'Choisissez une chose à faire.', 'Ajouter une tâche'],
  ['next', 'fr', 'Prochaine session', '40 min', 'Démarrer'],
  ['running', 'fr', 'Concentration', 'Fin à 10:25', 'Voir le minuteur'],
  ['paused', 'fr', 'Suspendue', 'Il reste 15:00', 'Voir le minuteur'],
  ['break', 'fr', 'Pause', 'Reprise à 10:05', 'Voir le minuteur'],
  ['empty', 'ar', 'Ringlow', 'اختر أمرًا واحدًا لتركّز عليه.', 'إضافة مهمة'],
  ['next', 'ar', 'أفضل جلسة تالية', '٤٠ دقيقة', 'ابدأ'],
  ['running', 'ar', 'وقت التركيز', 'تنتهي في ١٠:٢٥', 'فتح المؤقت'],
  ['paused', 'ar', 'متوقفة مؤقتًا', 'المتبقي ١٥:٠٠', 'فتح المؤقت'],
  ['break', 'ar', 'استراحة', 'العودة في ١٠:٠٥', 'فتح المؤقت'],
])('describes the %s state in %s', (state, lang, heading, details, label) => {
  const snapshot = createWidgetSnapshot(buildWidgetContext(state, { settings: { lang } }));

  const isRtl = lang === 'ar';
  expect(snapshot).toMatchObject({ state, heading, details, action: { label }, isRtl });
});

test.each([
  ['system', '#FFFFFF', '#1C1C22'],
  ['light', '#FFFFFF', '#FFFFFF'],
  ['dark', '#1C1C22', '#1C1C22'],
])('selects the colours for the %s mode', (dark, expectedLight, expectedDark) => {
  const { colors } = createWidgetSnapshot(buildWidgetContext('next', { settings: { dark } }));

  expect([colors.light.background, colors.dark.background]).toEqual([expectedLight, expectedDark]);
});

test('shows the energy as a label and a colour', () => {
  const { suggestion, colors } = createWidgetSnapshot(buildWidgetContext('next'));

  expect([suggestion.energyLabel, colors.light.energy]).toEqual(['High', '#B91C1C']);
});

test('shows a title with markup and a placeholder literally', () => {
  const title = '<b>R&D</b> %{count}';
  const context = buildWidgetContext('next', { tasks: [buildTask({ title })] });

  expect(createWidgetSnapshot(context).title).toBe(title);
});

test('distinguishes finished tasks from no tasks', () => {
  const context = buildWidgetContext('empty', { tasks: [buildTask({ status: 'done' })] });

  expect(createWidgetSnapshot(context).title).toBe('All clear');
});

test.each([
  ['arabicIndic', 'ar_EG'],
  ['latin', 'en_US'],
])('counts down in %s digits with the locale %s', (arabicDigits, expectedLocale) => {
  const context = buildWidgetContext('running', { settings: { lang: 'ar', arabicDigits } });

  expect(createWidgetSnapshot(context).countdown.locale).toBe(expectedLocale);
});

describe('timeline', () => {
  function listUpcomingStates(context) {
    const { upcoming } = createWidgetTimeline(context);
    return upcoming.map(({ atMs, snapshot }) => [(atMs - NOW_MS) / MINUTE_MS, snapshot.state]);
  }

  test('follows a running session with its break and the next best session', () => {
    expect(listUpcomingStates(buildWidgetContext('running'))).toEqual([
      [25, 'break'],
      [30, 'next'],
    ]);
  });

  test('omits a break of 0 minutes', () => {
    const timer = { session: buildActiveSession({ breakMin: 0 }) };

    expect(listUpcomingStates(buildWidgetContext('running', { timer }))).toEqual([[25, 'next']]);
  });

  test('has no upcoming state while the session is paused', () => {
    expect(listUpcomingStates(buildWidgetContext('paused'))).toEqual([]);
  });
});
