import { defineMessages } from '../defineMessages';

export const rewardsMessages = defineMessages({ en: {}, fr: {}, ar: {} });
