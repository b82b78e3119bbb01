import { defineMessages } from '../defineMessages';

export const historyMessages = defineMessages({ en: {}, fr: {}, ar: {} });
