import { defineMessages } from '../defineMessages';

export const projectsMessages = defineMessages({ en: {}, fr: {}, ar: {} });
