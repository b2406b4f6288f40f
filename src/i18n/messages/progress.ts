import type {Japanese} from '../Japanese';

export const en = {
  title: 'Progress report',
  statuses: {
    due: 'Progress report due',
    notDue: 'Send a progress report',
    sentToday: 'Progress report sent',
  },
  question: 'How are you today?',
  daily: '{{clinic}} asks every day.',
  interval: '{{clinic}} asks every {{dayCount}} days.',
  pain: 'Pain right now',
  painRequired: 'Choose your pain from 0 to 10.',
  trends: {
    lower: '{{difference}} lower than your report on {{date}}',
    same: 'The same as your report on {{date}}',
    higher: '{{difference}} higher than your report on {{date}}',
  },
  symptomsTitle: 'Symptoms',
  symptoms: {
    stiffness: 'Stiffness',
    headache: 'Headache',
    numbness: 'Numbness',
    poor_sleep: 'Poor sleep',
    fatigue: 'Fatigue',
    swelling: 'Swelling',
  },
  comment: 'Comment (optional)',
  send: 'Send',
  sent: 'Your report was sent',
  alreadySent: 'Already sent today',
  thanksTitle: 'Thank you',
  thanksMessage:
    "{{clinic}} has today's report. You can send the next one from tomorrow.",
  offTitle: 'Reports are off',
  offMessage: 'This clinic is not asking you for progress reports.',
  history: 'Your reports',
  historyFailed: 'Your earlier reports could not be loaded. Try again',
};

export const ja: Japanese<typeof en> = {
  title: '経過報告',
  statuses: {
    due: '経過報告の時期です',
    notDue: '経過を報告する',
    sentToday: '経過報告を送信済み',
  },
  question: '今日の調子はいかがですか？',
  daily: '{{clinic}}へ毎日ご報告ください。',
  interval: '{{clinic}}へ{{dayCount}}日ごとにご報告ください。',
  pain: '現在の痛み',
  painRequired: '痛みの強さを0〜10から選んでください。',
  trends: {
    lower: '{{date}}より{{difference}}段階下がりました',
    same: '{{date}}の報告と同じです',
    higher: '{{date}}より{{difference}}段階上がりました',
  },
  symptomsTitle: '気になる症状',
  symptoms: {
    stiffness: 'こり・張り',
    headache: '頭痛',
    numbness: 'しびれ',
    poor_sleep: '眠りが浅い',
    fatigue: 'だるさ',
    swelling: 'むくみ',
  },
  comment: 'コメント（任意）',
  send: '送信する',
  sent: '経過報告を送信しました',
  alreadySent: '本日は送信済みです',
  thanksTitle: 'ありがとうございます',
  thanksMessage:
    '本日の報告は{{clinic}}に届いています。\n次の報告は明日から送信できます。',
  offTitle: '経過報告は受付停止中です',
  offMessage: 'この鍼灸院では現在、\n経過報告を受け付けていません。',
  history: 'これまでの報告',
  historyFailed: '過去の報告を読み込めませんでした。\nタップして再読み込み',
};
