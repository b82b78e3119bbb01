import { defineMessages } from '../defineMessages';

export const widgetMessages = defineMessages({ en: {}, fr: {}, ar: {} });
