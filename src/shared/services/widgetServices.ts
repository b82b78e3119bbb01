export type WidgetColor = `#${string}`;

export type WidgetColors = Record<
  'background' | 'primary' | 'secondary' | 'accent' | 'fill' | 'onFill' | 'tint' | 'energy',
  WidgetColor
>;

/** The query parameters of a start link. */
export type StartRequest = { task: string; sequence: string };

/** The localized text and the clock of one state. */
export interface WidgetContent {
  state: 'unavailable' | 'empty' | 'next' | 'running' | 'paused' | 'break' | 'ended';
  heading: string;
  title: string;
  details: string;
  /** The range that the system counts down by itself. `locale` selects the digit set. */
  countdown?: { startMs: number; endMs: number; locale: string };
  pausedClock?: { text: string; remainingFraction: number };
}

/**
 * Everything that a home screen widget draws. iOS stores it as a property list, so an absent
 * field is omitted and never null.
 */
export interface WidgetSnapshot extends WidgetContent {
  /** The main button. `path` is a route of the app. */
  action: { label: string; path: string };
  /** Present in the `next` state. */
  suggestion?: {
    energyLabel: string;
    presetLabel: string;
    quickStartLabel: string;
    request: StartRequest;
  };
  isRtl: boolean;
  /** The colours for each system appearance. They are equal if the user chose light or dark. */
  colors: { light: WidgetColors; dark: WidgetColors };
}

export interface WidgetTimeline {
  current: WidgetSnapshot;
  /** The states that follow without a user action, in chronological order. */
  upcoming: { atMs: number; snapshot: WidgetSnapshot }[];
}

export interface LiveActivityContent {
  current: WidgetContent;
  /** Replaces `current` when its countdown ends, also while the app is suspended. */
  afterCountdown?: WidgetContent;
  isRtl: boolean;
  colors: Record<'background' | 'primary' | 'secondary' | 'focus' | 'break', string>;
}

export interface WidgetPublishers {
  publishWidget(timeline: WidgetTimeline): Promise<void>;
  /** Starts or updates the iOS Live Activity, or ends it with null. Rejects if iOS refuses. */
  publishLiveActivity(content: LiveActivityContent | null): Promise<void>;
}

export interface WidgetServices extends WidgetPublishers {
  /** Sends a crash report for an error that the app caught. */
  reportError(error: unknown): void;
}
