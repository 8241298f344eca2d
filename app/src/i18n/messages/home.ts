import { defineMessages } from '../defineMessages';

export const home = defineMessages({
  en: {
    outlook: 'Next {{hourCount}} hours',
    latestSession: 'Latest session',
    nearestSpots: 'Nearest spots',
    locationPrompt: {
      title: 'See the spots nearest to you',
      message: 'Your location stays on this phone.',
    },
  },
  id: {
    outlook: '{{hourCount}} jam ke depan',
    latestSession: 'Sesi terakhir',
    nearestSpots: 'Spot terdekat',
    locationPrompt: {
      title: 'Lihat spot terdekat darimu',
      message: 'Lokasimu tetap ada di ponsel ini.',
    },
  },
});
