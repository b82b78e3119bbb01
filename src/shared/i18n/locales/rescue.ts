import { defineMessages } from '../defineMessages';

export const rescueMessages = defineMessages({ en: {}, fr: {}, ar: {} });
