import { defineMessages } from '../defineMessages';

export const fileImport = defineMessages({ en: {}, id: {} });
