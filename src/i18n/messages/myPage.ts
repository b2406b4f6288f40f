import type {Japanese} from '../Japanese';

export const en = {
  guestTitle: 'Your care in one place',
  guestMessage:
    'Sign in to book visits, receive coupons, save favourite clinics and follow your treatment.',
  on: 'On',
  off: 'Off',
  language: 'Language',
  links: {
    title: 'Linked clinics',
    reportInterval_one: 'Progress report every day',
    reportInterval_other: 'Progress report every {{count}} days',
    emptyTitle: 'No linked clinics yet',
    emptyMessage: 'Give your sign-up e-mail to your clinic.',
  },
  profile: {
    title: 'Edit profile',
    birthYearHint:
      'Clinics use it to confirm who you are, so it can be corrected only once.',
    save: 'Save',
    saved: 'Profile saved',
  },
  verify: {
    notice: 'Verify your e-mail so that clinics can share records with you',
    pendingNotice: 'Verify {{email}} to finish changing your e-mail',
    title: 'Verify e-mail',
    message: 'Enter the code that we sent to {{email}}.',
    codeHint: 'A code lasts 15 minutes. After that, send a new one.',
    reason:
      'Clinics link your treatment records to your e-mail. Verifying it makes sure that only you receive them.',
    submit: 'Verify',
    changeEmail: 'Use a different e-mail',
    keepEmail: 'Keep my current e-mail',
    done: 'Your e-mail is verified',
  },
  email: {
    title: 'Change e-mail',
    message:
      'We will send a code to the new address. Until you enter it, you sign in with {{email}}.',
    newEmail: 'New e-mail',
    unchanged: 'This is already your e-mail.',
    linksNotice:
      'Your clinics stay linked. Please tell them your new e-mail for their records.',
    done: 'Your e-mail was changed',
  },
  password: {
    title: 'Change password',
    current: 'Current password',
    forgottenHint: 'Forgot it? Sign out and reset it from the sign-in screen.',
    signOutNotice: 'You will be signed out on your other devices.',
    submit: 'Save new password',
    done: 'Your password was changed',
  },
  privacy: {
    title: 'Privacy and my data',
    consentedOn: 'You agreed on {{date}}',
  },
  export: {
    title: 'A copy of your data',
    message:
      'One ZIP file with all your data, photos and shared records. It holds health information, so keep it somewhere private.',
    submit: 'Export my data',
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message:
      'Drafts and unsent messages are erased from this phone. Your bookings, chats and records stay in your account.',
    confirm: 'Sign out of this phone',
    dismiss: 'Stay signed in',
  },
  deletion: {
    label: 'Delete my account',
    title: 'Delete your account?',
    message: 'This cannot be undone. To keep a copy, export your data first.',
    bookings: {
      title: 'At once',
      body: 'Upcoming bookings are cancelled, clinic links end and every device is signed out.',
    },
    data: {
      title: 'Erased after 7 days',
      body: 'Your profile, booking history, messages, photos, questionnaires and progress reports.',
    },
    records: {
      title: 'Kept by clinics',
      body: 'The treatment records that the law requires each clinic to keep.',
    },
    confirm: 'Delete account',
    dismiss: 'Keep my account',
  },
};

export const ja: Japanese<typeof en> = {
  guestTitle: '通院のことを、ひとまとめに',
  guestMessage:
    'ログインすると、ご予約やクーポン、お気に入り、施術記録をご利用いただけます。',
  on: 'オン',
  off: 'オフ',
  language: '言語',
  links: {
    title: '連携中の鍼灸院',
    reportInterval_other: '経過報告：{{count}}日ごと',
    emptyTitle: 'まだ連携していません',
    emptyMessage: 'ご登録のメールアドレスを、通院先の鍼灸院にお伝えください。',
  },
  profile: {
    title: 'プロフィールの編集',
    birthYearHint: 'ご本人の確認に使うため、修正は1回のみ可能です。',
    save: '保存する',
    saved: 'プロフィールを保存しました',
  },
  verify: {
    notice: '施術記録を受け取るには、メールアドレスの確認が必要です',
    pendingNotice: '{{email}} を確認して、変更を完了してください',
    title: 'メールアドレスの確認',
    message: '{{email}} にお送りしたコードを入力してください。',
    codeHint: '有効期限は15分です。過ぎた場合は再送信できます。',
    reason:
      '鍼灸院はメールアドレスで施術記録を連携します。ご本人だけにお届けするため、確認をお願いしています。',
    submit: '確認する',
    changeEmail: '別のメールアドレスを使う',
    keepEmail: 'メールアドレスの変更をやめる',
    done: 'メールアドレスを確認しました',
  },
  email: {
    title: 'メールアドレスの変更',
    message:
      '新しいアドレスに確認コードをお送りします。確認が済むまでは {{email}} でログインしてください。',
    newEmail: '新しいメールアドレス',
    unchanged: '現在と同じメールアドレスです。',
    linksNotice:
      '鍼灸院との連携はそのまま続きます。新しいアドレスを各院にもお伝えください。',
    done: 'メールアドレスを変更しました',
  },
  password: {
    title: 'パスワードの変更',
    current: '現在のパスワード',
    forgottenHint: 'お忘れの場合は、ログアウト後に再設定できます。',
    signOutNotice: '変更後、ほかの端末はログアウトされます。',
    submit: 'パスワードを変更',
    done: 'パスワードを変更しました',
  },
  privacy: {
    title: 'プライバシーとデータ',
    consentedOn: '{{date}}に同意済み',
  },
  export: {
    title: 'データの書き出し',
    message:
      '写真や施術記録を含むすべてのデータを、ひとつのZIPファイルにまとめます。健康情報を含むため、保管にご注意ください。',
    submit: 'データを書き出す',
  },
  signOut: {
    label: 'ログアウト',
    title: 'ログアウトしますか？',
    message:
      'この端末の下書きと未送信のメッセージは消去されます。ご予約、チャット、施術記録はアカウントに残ります。',
    confirm: 'ログアウトする',
    dismiss: 'キャンセル',
  },
  deletion: {
    label: 'アカウントを削除',
    title: 'アカウントの削除',
    message:
      '削除すると元に戻せません。必要なデータは、先に書き出してください。',
    bookings: {
      title: 'すぐに行われること',
      body: '今後のご予約のキャンセル、鍼灸院との連携の解除、すべての端末からのログアウト',
    },
    data: {
      title: '7日後に消去されるもの',
      body: 'プロフィール、予約履歴、メッセージ、写真、問診票、経過報告',
    },
    records: {
      title: '鍼灸院に残るもの',
      body: '法令で保管が求められる施術記録',
    },
    confirm: '削除する',
    dismiss: 'キャンセル',
  },
};
