import { defineMessages } from '../defineMessages';

export const waterTemperature = defineMessages({ en: {}, id: {} });
