import type {Japanese} from '../Japanese';

export const en = {
  unreachable: 'The server could not be reached. Check your connection.',
  unexpected: 'Something went wrong. Please try again.',
  storageFull: 'This phone could not save your data. Free up some storage.',
  invalidField: 'Please check this entry.',
  tooLong: 'Use at most {{max}} characters.',
  codes: {
    invalid_request: 'Please check what you entered.',
    unauthorized: 'Please sign in again.',
    not_found: 'This is no longer available.',
    rate_limited: 'Too many attempts. Please wait a while and try again.',
    payload_too_large: 'The photo is too large. The limit is 10 MB.',
    unsupported_media_type: 'Only JPEG and PNG photos can be sent.',
    email_taken: 'This e-mail already has an account.',
    invalid_credentials: 'The e-mail or password is incorrect.',
    invalid_code: 'This code is incorrect or has expired.',
    birth_year_required: 'Enter the birth year that you gave at sign-up.',
    wrong_password: 'This is not your current password.',
    birth_year_locked:
      'Your birth year was already corrected once and cannot be changed again.',
    slot_taken: 'This time was just taken',
    slot_too_soon: 'Booking closes 30 minutes before the start',
    menu_unavailable: 'This menu is no longer offered',
    coupon_unavailable: 'This coupon cannot be used for this booking.',
    booking_overlap: 'You already have a booking at this time',
    booking_limit_exceeded:
      'You can hold up to 20 bookings, and 3 open requests at one clinic.',
    booking_started:
      'This booking has already started. Please contact the clinic.',
    booking_status_conflict:
      'This booking has changed. Please check its status.',
    idempotency_key_reused:
      'This booking was already made, without your last edit.',
    price_changed: 'The price has changed',
    waitlist_limit_exceeded:
      'You can be on up to 10 waitlists. Remove one in Bookings.',
    questionnaire_already_sent:
      'This questionnaire was already sent with other answers.',
    progress_disabled: 'This clinic is not taking progress reports.',
    progress_already_sent: 'Already sent today',
  },
};

export const ja: Japanese<typeof en> = {
  unreachable: 'サーバーに接続できません。通信環境をご確認ください。',
  unexpected: 'エラーが発生しました。\nもう一度お試しください。',
  storageFull: '端末に保存できませんでした。空き容量をご確認ください。',
  invalidField: '入力内容をご確認ください。',
  tooLong: '{{max}}文字以内で入力してください。',
  codes: {
    invalid_request: '入力内容をご確認ください。',
    unauthorized: 'もう一度ログインしてください。',
    not_found: 'この情報は現在ご覧いただけません。',
    rate_limited:
      '操作の回数が上限に達しました。しばらくしてからお試しください。',
    payload_too_large: '写真のサイズが大きすぎます（上限10MB）。',
    unsupported_media_type: '送信できる写真はJPEGとPNGのみです。',
    email_taken: 'このメールアドレスはすでに登録されています。',
    invalid_credentials: 'メールアドレスまたはパスワードが正しくありません。',
    invalid_code: 'コードが正しくないか、有効期限が切れています。',
    birth_year_required: 'ご登録の生まれた年を入力してください。',
    wrong_password: '現在のパスワードが正しくありません。',
    birth_year_locked: '生まれた年を修正できるのは1回のみです。',
    slot_taken: 'この時間は先に予約が入りました',
    slot_too_soon: 'ご予約は開始の30分前までです',
    menu_unavailable: 'このメニューは受付を終了しました',
    coupon_unavailable: 'このクーポンは今回のご予約にはご利用いただけません。',
    booking_overlap: '同じ時間帯に別のご予約があります',
    booking_limit_exceeded:
      'ご予約は20件まで、承認待ちは1院につき3件までです。',
    booking_started: '開始時刻を過ぎています。鍼灸院にご連絡ください。',
    booking_status_conflict:
      'ご予約の状況が変わりました。最新の内容をご確認ください。',
    idempotency_key_reused:
      'このご予約は、編集前の内容ですでに受け付けています。',
    price_changed: '料金が変更されました',
    waitlist_limit_exceeded:
      'キャンセル待ちは10件までです。予約一覧から不要なものを解除してください。',
    questionnaire_already_sent:
      'この問診票は、別の内容ですでに送信されています。',
    progress_disabled: 'この鍼灸院では経過報告を受け付けていません。',
    progress_already_sent: '本日は送信済みです',
  },
};
