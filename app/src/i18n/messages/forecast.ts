import { defineMessages } from '../defineMessages';

export const forecast = defineMessages({ en: {}, id: {} });
