import { defineMessages } from '../defineMessages';

export const backupMessages = defineMessages({ en: {}, fr: {}, ar: {} });
