import { defineMessages } from '../defineMessages';

export const progressMessages = defineMessages({ en: {}, fr: {}, ar: {} });
