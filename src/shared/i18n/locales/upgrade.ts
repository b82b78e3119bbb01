import { defineMessages } from '../defineMessages';

export const upgradeMessages = defineMessages({ en: {}, fr: {}, ar: {} });
