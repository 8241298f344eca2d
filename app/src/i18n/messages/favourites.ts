import { defineMessages } from '../defineMessages';

export const favourites = defineMessages({
  en: {
    title: 'Favourites',
    toggle: 'Favourite',
    add: 'Add a spot',
    edit: 'Edit favourites',
    usage: '{{favouriteCount}} of {{limit}}',
    usageOverLimit: '{{limit}} of {{favouriteCount}} active',
    empty: {
      title: 'Add a spot from the map',
      message: 'Keep your breaks one tap away, with swell, wind and tide even without signal.',
    },
    limit: {
      title: 'Limit reached',
      message: 'You can keep up to {{limit}} favourites. Remove one to make room for this spot.',
    },
    locked: 'Unlock with Pro',
    planLimit:
      'On the free plan your first {{limit}} favourites are active. The rest are kept: reorder the list to swap them in.',
    move: { top: 'Move {{name}} to the top', up: 'Move {{name}} up', down: 'Move {{name}} down' },
    remove: {
      label: 'Remove {{name}}',
      title: 'Remove {{name}}?',
      message: 'It leaves your favourites. Your sessions there stay.',
      confirm: 'Remove',
    },
    inactive: {
      label: 'Not on the map',
      message: 'This spot was taken off the map and has no forecast. Remove it to make room.',
    },
    unknown: {
      name: 'Unknown spot',
      message:
        'This spot isn’t on this phone’s map. A new one appears when the map next refreshes.',
    },
    rejected: 'Couldn’t add {{names}}: your account had already reached its limit of favourites.',
    unreadable: 'Couldn’t read the favourites saved on this phone. Add them again from the map.',
  },
  id: {
    title: 'Favorit',
    toggle: 'Favorit',
    add: 'Tambah spot',
    edit: 'Atur favorit',
    usage: '{{favouriteCount}} dari {{limit}}',
    usageOverLimit: '{{limit}} dari {{favouriteCount}} aktif',
    empty: {
      title: 'Tambah spot dari peta',
      message: 'Pantau swell, angin, dan pasang surut di spot andalanmu, bahkan tanpa sinyal.',
    },
    limit: {
      title: 'Batas tercapai',
      message: 'Kamu bisa menyimpan hingga {{limit}} favorit. Hapus satu untuk menambah spot ini.',
    },
    locked: 'Buka dengan Pro',
    planLimit:
      'Di paket gratis, {{limit}} favorit pertamamu aktif. Sisanya tetap tersimpan: ubah urutan untuk menukarnya.',
    move: {
      top: 'Pindahkan {{name}} ke paling atas',
      up: 'Naikkan {{name}}',
      down: 'Turunkan {{name}}',
    },
    remove: {
      label: 'Hapus {{name}}',
      title: 'Hapus {{name}}?',
      message: 'Spot ini dihapus dari favoritmu. Sesimu di sana tetap tersimpan.',
      confirm: 'Hapus',
    },
    inactive: {
      label: 'Tidak ada di peta',
      message: 'Spot ini sudah ditarik dari peta dan tak punya prakiraan. Hapus agar ada tempat.',
    },
    unknown: {
      name: 'Spot tidak dikenal',
      message: 'Spot ini belum ada di peta ponsel ini. Spot baru muncul saat peta diperbarui.',
    },
    rejected: 'Tidak bisa menambahkan {{names}}: akunmu sudah mencapai batas favorit.',
    unreadable: 'Favorit di ponsel ini tidak bisa dibaca. Tambahkan lagi dari peta.',
  },
});
