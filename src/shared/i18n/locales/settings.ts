import { defineMessages } from '../defineMessages';

export const settingsMessages = defineMessages({ en: {}, fr: {}, ar: {} });
