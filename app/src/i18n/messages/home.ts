import { defineMessages } from '../defineMessages';

export const home = defineMessages({
  en: {
    outlook: 'Next {{hourCount}} hours',
    latestSession: 'Latest session',
    nearestSpots: 'Nearest spots',
    locationPrompt: {
      title: 'See the spots nearest to you',
      message: 'Uses your location, which stays on this phone.',
    },
  },
  id: {
    outlook: '{{hourCount}} jam ke depan',
    latestSession: 'Sesi terakhir',
    nearestSpots: 'Spot terdekat',
    locationPrompt: {
      title: 'Lihat spot terdekat darimu',
      message: 'Memakai lokasimu, yang tetap ada di ponsel ini.',
    },
  },
});
