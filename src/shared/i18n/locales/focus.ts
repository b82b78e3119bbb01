import { defineMessages } from '../defineMessages';

export const focusMessages = defineMessages({ en: {}, fr: {}, ar: {} });
