import type {Japanese} from '../Japanese';

export const en = {
  title: 'Favourite clinics',
  toggle: 'Favourite',
  emptyTitle: 'No favourites yet',
  emptyMessage: 'Tap the heart on a clinic to see its next open time here.',
};

export const ja: Japanese<typeof en> = {
  title: 'お気に入りの鍼灸院',
  toggle: 'お気に入り',
  emptyTitle: 'お気に入りはまだありません',
  emptyMessage:
    '鍼灸院のハートをタップすると、直近の空き時間をこちらで確認できます。',
};
