import { defineMessages } from '../defineMessages';

export const notificationsMessages = defineMessages({ en: {}, fr: {}, ar: {} });
