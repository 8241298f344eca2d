import { defineMessages } from '../defineMessages';

export const watch = defineMessages({ en: {}, id: {} });
