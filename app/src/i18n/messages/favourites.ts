import { defineMessages } from '../defineMessages';

export const favourites = defineMessages({
  en: {
    toggle: 'Favourite',
    edit: 'Edit favourites',
    limit: {
      title: 'Limit reached',
      message: 'You can keep up to {{limit}} favourites. Remove one to make room for this spot.',
    },
  },
  id: {
    toggle: 'Favorit',
    edit: 'Atur favorit',
    limit: {
      title: 'Batas tercapai',
      message: 'Kamu bisa menyimpan hingga {{limit}} favorit. Hapus satu untuk menambah spot ini.',
    },
  },
});
