import type {Japanese} from '../Japanese';

export const en = {
  upcoming: 'Upcoming',
  past: 'Past',
  later: 'Later',
  weekday: '{{weekday}}',
  map: 'Map',
  bookAgain: 'Book again',
  declined: 'The clinic could not take your booking',
  questionnaireNotSent: 'Questionnaire not sent yet',
  addToCalendar: 'Add to calendar',
  calendarFailed: 'No calendar app could be opened',
  empty: {
    upcoming: {
      title: 'No upcoming bookings',
      message: 'Find a clinic and book at any hour.',
    },
    past: {
      title: 'No past bookings',
      message: 'Your visits appear here afterwards.',
    },
  },
  guestTitle: 'Keep your visits in one place',
  guestMessage: 'Sign in to book, change and cancel at any hour.',
  statuses: {
    requested: 'Requested',
    confirmed: 'Confirmed',
    cancelled: 'Cancelled',
    completed: 'Completed',
    no_show: 'Missed',
  },
  cancelLabels: {
    patient: 'Cancelled',
    clinic: 'Declined',
    changed: 'Changed',
    expired: 'Expired',
  },
  cancelReasons: {
    patient: 'You cancelled this booking.',
    clinic: 'The clinic could not take this booking.',
    changed: 'You moved this booking to another time.',
    expired: 'The clinic did not answer before the start time.',
  },
  detail: {
    title: 'Booking',
    awaitingClinic: 'Waiting for the clinic to confirm.',
    price: '{{price}} at the clinic',
    note: 'Your note',
    questionnaire: 'Questionnaire',
    notSent: 'Not sent yet',
    sentOn: 'Sent on {{date}}',
    chat: 'Chat with the clinic',
    change: 'Change',
    cancel: 'Cancel',
  },
  cancel: {
    title: 'Cancel this booking?',
    message: '{{dateTime}} will be open to other patients.',
    messageWithCoupon:
      '{{dateTime}} will be open to other patients. You get your coupon back.',
    confirm: 'Cancel booking',
    keep: 'Keep booking',
    done: 'Booking cancelled',
  },
};

export const ja: Japanese<typeof en> = {
  upcoming: '今後の予約',
  past: '履歴',
  later: '明後日以降',
  weekday: '({{weekday}})',
  map: '地図',
  bookAgain: 'もう一度予約する',
  declined: 'ご予約をお受けできませんでした',
  questionnaireNotSent: '問診票が未送信です',
  addToCalendar: 'カレンダーに追加',
  calendarFailed: 'カレンダーアプリを開けませんでした',
  empty: {
    upcoming: {
      title: '今後のご予約はありません',
      message: '24時間いつでもご予約いただけます。',
    },
    past: {
      title: '予約履歴はありません',
      message: 'ご来院後、こちらに表示されます。',
    },
  },
  guestTitle: 'ご予約をまとめて管理',
  guestMessage:
    'ログインすると、24時間いつでも予約・変更・キャンセルができます。',
  statuses: {
    requested: '承認待ち',
    confirmed: '予約確定',
    cancelled: 'キャンセル',
    completed: '来院済み',
    no_show: '来院なし',
  },
  cancelLabels: {
    patient: 'キャンセル',
    clinic: '受付不可',
    changed: '変更済み',
    expired: '期限切れ',
  },
  cancelReasons: {
    patient: 'このご予約はキャンセル済みです。',
    clinic: '鍼灸院の都合により、お受けできませんでした。',
    changed: 'このご予約は別の日時に変更済みです。',
    expired: '開始時刻までに鍼灸院から返答がありませんでした。',
  },
  detail: {
    title: '予約の詳細',
    awaitingClinic: '鍼灸院の承認をお待ちください。',
    price: '当日のお支払い {{price}}',
    note: '鍼灸院へのメモ',
    questionnaire: '問診票',
    notSent: '未送信',
    sentOn: '{{date}}に送信済み',
    chat: 'チャットで連絡する',
    change: '予約を変更',
    cancel: 'キャンセル',
  },
  cancel: {
    title: '予約をキャンセルしますか？',
    message: '{{dateTime}}の枠は、ほかの方が予約できるようになります。',
    messageWithCoupon:
      '{{dateTime}}の枠は、ほかの方が予約できるようになります。クーポンはお手元に戻ります。',
    confirm: '予約をキャンセルする',
    keep: '予約を残す',
    done: 'ご予約をキャンセルしました',
  },
};
