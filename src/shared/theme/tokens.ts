export const SCREEN_GUTTER = 20;
export const MAX_CONTENT_WIDTH = 600;
export const PRESSED_SCALE = 0.96;

export const DURATION_MS = { fast: 180, normal: 280, slow: 420 };

export const SPRINGS = {
  gentle: { mass: 1, stiffness: 140, damping: 18 },
  quick: { mass: 0.7, stiffness: 220, damping: 22 },
};

export const SHADOWS = {
  floating: { boxShadow: '0 6px 24px rgba(0, 0, 0, 0.14)' },
};
