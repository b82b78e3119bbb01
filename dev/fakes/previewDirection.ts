import type { LayoutDirection } from '@/shared/services/layoutDirection';

const DIRECTION_KEY = 'ringlow-dev/direction';

// A phone swaps `left` and `right` text alignment in a right-to-left layout. A browser does not.
const MIRRORED_ALIGNMENT_CSS = '.text-left { text-align: right } .text-right { text-align: left }';

/** Stands in for `I18nManager`, which does nothing in a browser. */
export function createPreviewDirection(): LayoutDirection {
  const isRtl = localStorage.getItem(DIRECTION_KEY) === 'rtl';
  if (isRtl) {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(MIRRORED_ALIGNMENT_CSS);
    document.adoptedStyleSheets.push(styleSheet);
    document.documentElement.dir = 'rtl';
  }
  return {
    isRtl,
    setNextDirection: (nextIsRtl) => localStorage.setItem(DIRECTION_KEY, nextIsRtl ? 'rtl' : 'ltr'),
    restartApp: async () => location.reload(),
  };
}
