import type {Japanese} from '../Japanese';

export const en = {
  anyPractitioner: 'Any practitioner',
  anyFemalePractitioner: 'Any female practitioner',
  picker: {
    title: 'Choose a time',
    changeTitle: 'Choose a new time',
    currentTime: 'Now booked: {{dateTime}}',
    changeMenu: 'Change menu',
    practitioner: 'Practitioner',
    anyone: 'Anyone',
    female: 'Female',
    openCount: '{{count}} open',
    closed: 'Closed',
    full: 'Full',
    dayParts: {morning: 'Morning', afternoon: 'Afternoon', evening: 'Evening'},
    zoneNotice: 'Times are in {{zone}}.',
    emptyDay: 'No open times on this day',
    emptyRange: 'No open times in the next 14 days',
    emptyMessage: 'Try another day, practitioner or menu.',
    showDay: 'Show {{date}}',
    menuGone:
      'Your previous menu is no longer offered. Please check the menu below.',
    staffGone:
      'Your previous practitioner can no longer be booked. Please choose another.',
  },
  confirm: {
    title: 'Confirm booking',
    changeTitle: 'Confirm change',
    menuPrice: 'Menu price',
    discount: 'Coupon',
    total: 'Pay at the clinic',
    note: 'Note to the clinic (optional)',
    notePlaceholder: 'Symptoms, requests or questions',
    autoConfirm: 'Confirmed at once. Cancel until it starts.',
    manualConfirm: 'The clinic confirms your request. Cancel until it starts.',
    replaces: 'Replaces {{dateTime}}.',
    givesUpConfirmed:
      'You give up your confirmed time, {{dateTime}}. The new time is a request until the clinic confirms it.',
    book: 'Book this time',
    request: 'Request this time',
    change: 'Change to this time',
    checkPrice: 'Nothing is booked yet. Check the new total.',
    chooseAnother: 'Choose another. Your note is kept.',
  },
  result: {
    confirmed: "You're booked",
    requested: 'Request sent',
    answerByMail: 'We will e-mail you when the clinic answers.',
    answerInApp:
      'Check Bookings for the answer. Verify your address in My page to get it by e-mail too.',
    questionnaireTitle: 'Fill in questionnaire now?',
    questionnaireMessage:
      'About 3 minutes. It saves you time at the reception desk.',
    fillIn: 'Fill in now',
    later: 'Later',
    done: 'View my bookings',
  },
};

export const ja: Japanese<typeof en> = {
  anyPractitioner: '指名なし',
  anyFemalePractitioner: '女性スタッフ希望',
  picker: {
    title: '日時を選ぶ',
    changeTitle: '変更後の日時を選ぶ',
    currentTime: '現在のご予約：{{dateTime}}',
    changeMenu: 'メニューを変更',
    practitioner: '担当スタッフ',
    anyone: '指名なし',
    female: '女性希望',
    openCount: '空き{{count}}',
    closed: '定休日',
    full: '空きなし',
    dayParts: {morning: '午前', afternoon: '午後', evening: '夕方以降'},
    zoneNotice: '時刻は{{zone}}で表示しています。',
    emptyDay: 'この日は空きがありません',
    emptyRange: '14日先まで空きがありません',
    emptyMessage: '日付・担当・メニューを変えてお試しください。',
    showDay: '{{date}}の空きを見る',
    menuGone:
      '前回のメニューは受付を終了しました。下記のメニューをご確認ください。',
    staffGone:
      '前回の担当スタッフは現在ご指名いただけません。担当をお選び直しください。',
  },
  confirm: {
    title: '予約内容の確認',
    changeTitle: '変更内容の確認',
    menuPrice: 'メニュー料金',
    discount: 'クーポン割引',
    total: '当日のお支払い',
    note: '鍼灸院へのメモ（任意）',
    notePlaceholder: '気になる症状やご要望など',
    autoConfirm: 'すぐに確定し、開始時刻までキャンセル可能です。',
    manualConfirm:
      '鍼灸院の承認後に確定します。\n開始時刻までキャンセル可能です。',
    replaces: '{{dateTime}}のご予約を変更します。',
    givesUpConfirmed:
      '確定済みのご予約（{{dateTime}}）は取り消されます。新しい日時は、鍼灸院が承認するまで確定しません。',
    book: 'この内容で予約する',
    request: '予約をリクエストする',
    change: 'この内容に変更する',
    checkPrice: 'ご予約は未完了です。お支払い額をご確認ください。',
    chooseAnother: 'お選び直しください。メモは保存済みです。',
  },
  result: {
    confirmed: 'ご予約が確定しました',
    requested: 'リクエストを送りました',
    answerByMail: '結果はメールでお知らせします。',
    answerInApp:
      '結果は「予約」タブでご確認ください。マイページでメールアドレスの確認を済ませると、メールでも届きます。',
    questionnaireTitle: '問診票を記入しますか？',
    questionnaireMessage:
      '所要時間は3分ほどです。当日の受付がスムーズになります。',
    fillIn: '今すぐ記入する',
    later: 'あとで',
    done: '予約一覧を見る',
  },
};
