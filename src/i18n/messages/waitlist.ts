import type {Japanese} from '../Japanese';

export const en = {
  title: 'Waitlist',
  openingsTitle: 'Waitlist openings',
  offerTitle: 'No time that suits you?',
  offerMessage: 'Join the waitlist for this day',
  terms:
    'When a new time opens, we tell you once, in the app and by e-mail. The time is not held for you.',
  termsWithoutMail:
    'When a new time opens, we tell you once in the app. The time is not held for you. To get an e-mail too, verify your address in My page.',
  join: 'Join the waitlist',
  joinedTitle: 'You are on the waitlist',
  joinedMessage: 'We will tell you when a time opens',
  statuses: {waiting: 'Waiting', opened: 'Time opened'},
  opened: 'A time has opened',
  severalOpened: 'Times have opened on {{entryCount}} of your waitlists',
  view: 'View',
  showTimes: 'See open times',
  leave: {
    label: 'Leave the waitlist for {{date}}',
    title: 'Leave this waitlist?',
    message: 'You will not be told when a time opens on {{date}}.',
    confirm: 'Leave waitlist',
    keep: 'Stay on it',
  },
};

export const ja: Japanese<typeof en> = {
  title: 'キャンセル待ち',
  openingsTitle: '空きのお知らせ',
  offerTitle: 'ご希望の時間がない場合',
  offerMessage: 'この日のキャンセル待ちに登録',
  terms:
    '新たに空きが出たら、アプリとメールで1回お知らせします。枠のお取り置きはいたしません。',
  termsWithoutMail:
    '新たに空きが出たら、アプリで1回お知らせします。枠のお取り置きはいたしません。マイページでメールアドレスの確認を済ませると、メールでも届きます。',
  join: 'キャンセル待ちに登録する',
  joinedTitle: 'キャンセル待ちに登録済み',
  joinedMessage: '空きが出たらお知らせします',
  statuses: {waiting: '空き待ち', opened: '空きが出ました'},
  opened: 'ご希望の日に空きが出ました',
  severalOpened: 'キャンセル待ち{{entryCount}}件に空きが出ました',
  view: '見る',
  showTimes: '空き時間を見る',
  leave: {
    label: '{{date}}のキャンセル待ちを解除',
    title: '登録を解除しますか？',
    message: '{{date}}に空きが出ても、お知らせは届かなくなります。',
    confirm: 'キャンセル待ちを解除する',
    keep: '登録を残す',
  },
};
