export type HapticKind = 'selection' | 'confirmation' | 'success' | 'warning' | 'error';
