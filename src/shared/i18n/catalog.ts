import { backupMessages } from './locales/backup';
import { commonMessages } from './locales/common';
import { focusMessages } from './locales/focus';
import { historyMessages } from './locales/history';
import { notificationsMessages } from './locales/notifications';
import { planMessages } from './locales/plan';
import { progressMessages } from './locales/progress';
import { projectsMessages } from './locales/projects';
import { rescueMessages } from './locales/rescue';
import { rewardsMessages } from './locales/rewards';
import { settingsMessages } from './locales/settings';
import { tasksMessages } from './locales/tasks';
import { todayMessages } from './locales/today';
import { upgradeMessages } from './locales/upgrade';
import { widgetMessages } from './locales/widget';

export const MESSAGE_CATALOG = {
  backup: backupMessages,
  common: commonMessages,
  focus: focusMessages,
  history: historyMessages,
  notifications: notificationsMessages,
  plan: planMessages,
  progress: progressMessages,
  projects: projectsMessages,
  rescue: rescueMessages,
  rewards: rewardsMessages,
  settings: settingsMessages,
  tasks: tasksMessages,
  today: todayMessages,
  upgrade: upgradeMessages,
  widget: widgetMessages,
};

type EnglishCatalog = {
  [Name in keyof typeof MESSAGE_CATALOG]: (typeof MESSAGE_CATALOG)[Name]['en'];
};

type KeyedMessage = {
  [Name in keyof EnglishCatalog]: {
    [Key in keyof EnglishCatalog[Name] & string]: [`${Name}.${Key}`, EnglishCatalog[Name][Key]];
  }[keyof EnglishCatalog[Name] & string];
}[keyof EnglishCatalog];

type MessageByKey = { [Entry in KeyedMessage as Entry[0]]: Entry[1] };

type PlaceholderName<Message> = Message extends { other: infer Text }
  ? 'count' | PlaceholderName<Text>
  : Message extends `${string}%{${infer Name}}${infer Rest}`
    ? Name | PlaceholderName<Rest>
    : never;

export type MessageKey = keyof MessageByKey;

/** The values argument of a message: absent without placeholders, else one value for each. */
export type MessageValues<Key extends MessageKey> = [PlaceholderName<MessageByKey[Key]>] extends [
  never,
]
  ? []
  : [values: Record<PlaceholderName<MessageByKey[Key]>, string | number>];
