import { defineMessages } from '../defineMessages';

export const favourites = defineMessages({ en: {}, id: {} });
