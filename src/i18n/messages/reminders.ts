import type {Japanese} from '../Japanese';

export const en = {
  title: 'Reminders',
  failed: 'Reminders could not be set on this phone',
  confirmed: {
    title: 'Your visit: {{day}} {{time}}',
    body: 'Tap to see the place and the details.',
  },
  requested: {
    title: 'Your booking request: {{day}} {{time}}',
    body: 'Tap to check whether the clinic has confirmed it.',
  },
  progress: {
    title: 'Progress report due',
    body: 'Tap to fill it in. It takes about a minute.',
  },
  kinds: {
    booking: {
      title: 'Booking reminders',
      description: 'The evening before and two hours before a visit',
    },
    progress: {
      title: 'Progress reminders',
      description: 'In the daytime, at the interval that your clinic sets',
    },
  },
  settings: {
    title: 'Notifications',
    allow: 'Allow notifications',
    openSystemSettings: 'Open phone settings',
    privacyNote:
      'Notifications never show a clinic’s name, a treatment or a symptom.',
    mailNote:
      'Booking decisions and unread replies are sent to your e-mail address once it is verified.',
  },
  permissions: {
    granted: {
      title: 'Notifications are allowed',
      description: 'Reminders arrive even when the app is closed.',
    },
    undetermined: {
      title: 'Never miss a visit',
      description:
        'Allow notifications to get reminders when the app is closed.',
    },
    denied: {
      title: 'Notifications are off',
      description:
        'Until you allow them in your phone’s settings, reminders show in the Bookings tab.',
    },
  },
};

export const ja: Japanese<typeof en> = {
  title: 'リマインダー',
  failed: 'リマインダーを設定できませんでした',
  confirmed: {
    title: '{{day}} {{time}}からご予約があります',
    body: 'タップすると場所や詳細を確認できます。',
  },
  requested: {
    title: '{{day}} {{time}}の予約リクエストがあります',
    body: 'ご予約が確定しているか、タップしてご確認ください。',
  },
  progress: {
    title: '経過報告の時期です',
    body: '1分ほどで入力できます。タップしてお送りください。',
  },
  kinds: {
    booking: {
      title: 'ご予約のお知らせ',
      description: '前日の夜と開始2時間前',
    },
    progress: {
      title: '経過報告のお知らせ',
      description: '鍼灸院が設定した間隔で日中に',
    },
  },
  settings: {
    title: '通知',
    allow: '通知を許可する',
    openSystemSettings: '端末の設定を開く',
    privacyNote: '通知に院名や施術内容、症状が表示されることはありません。',
    mailNote:
      'ご予約の確定や未読の返信は、確認済みのメールアドレスにお知らせします。',
  },
  permissions: {
    granted: {
      title: '通知は許可されています',
      description: 'アプリを閉じていても届きます。',
    },
    undetermined: {
      title: 'ご予約を忘れないために',
      description: '通知を許可すると、アプリを閉じていてもお知らせが届きます。',
    },
    denied: {
      title: '通知がオフになっています',
      description:
        '端末の設定で許可するまで、お知らせは「予約」タブに表示されます。',
    },
  },
};
