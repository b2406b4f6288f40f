import type {Japanese} from '../Japanese';

export const en = {
  guestTitle: 'Follow your treatment',
  guestMessage:
    'Sign in to see what was done at each visit and how your pain changes.',
  empty: {
    title: 'No records yet',
    unlinked:
      'Give your clinic the e-mail that you signed up with, and the records it shares appear here.\n{{email}}',
    linked:
      'Your clinic is linked. A record appears here once your practitioner shares it.',
    book: 'Book a visit',
    copyEmail: 'Copy my e-mail',
    emailCopied: 'E-mail copied',
  },
  allClinics: 'All clinics',
  treatments: 'Treatments',
  pain: {
    label: 'Pain',
    missing: 'Pain not recorded',
    change: 'Pain {{before}} → {{after}}',
    before: 'Pain before {{pain}}',
    after: 'Pain after {{pain}}',
  },
  chart: {
    title: 'Pain over time',
    period: 'Period',
    periods: {
      month: '1 month',
      quarter: '3 months',
      year: '1 year',
      all: 'All time',
    },
    series: {
      before: 'Before treatment',
      after: 'After treatment',
      reported: 'Your reports',
    },
    visitCount_one: 'in {{count}} visit',
    visitCount_other: 'in {{count}} visits',
    reportCount_one: 'in {{count}} report',
    reportCount_other: 'in {{count}} reports',
    month: '{{month}} {{year}}',
    averageNote: 'Lines show the moving average.',
    emptyPeriod: 'No pain scores in this period.',
    summary: 'Pain over time, from 0 to 10.',
    pointSummary: '{{series}}: {{firstPain}} on {{firstDate}}.',
    seriesSummary:
      '{{series}}: from {{firstPain}} on {{firstDate}} to {{lastPain}} on {{lastDate}}, lowest {{minPain}}, highest {{maxPain}}.',
  },
  detail: {
    title: 'Treatment record',
    stages: {before: 'Before', after: 'After'},
    photos: {before: 'Photo before treatment', after: 'Photo after treatment'},
    noPhoto: 'No photo',
    methods: 'Methods',
    points: 'Treatment points',
    notes: 'Notes',
    ask: 'Ask',
    bookAgain: 'Book again',
    unsharedTitle: 'This record is not available',
    unsharedMessage: 'The clinic no longer shares it.',
  },
};

export const ja: Japanese<typeof en> = {
  guestTitle: '施術の経過を確認',
  guestMessage:
    'ログインすると、毎回の施術内容や\n痛みの変化をご覧いただけます。',
  empty: {
    title: '施術記録はまだありません',
    unlinked:
      '記録を受け取るには、鍼灸院に\n次のメールアドレスをお伝えください。\n{{email}}',
    linked: '鍼灸院との連携は完了しています。\n記録の共有をお待ちください。',
    book: '施術を予約する',
    copyEmail: 'メールアドレスをコピー',
    emailCopied: 'メールアドレスをコピーしました',
  },
  allClinics: 'すべての鍼灸院',
  treatments: 'これまでの施術',
  pain: {
    label: '痛み',
    missing: '痛みの記録なし',
    change: '痛み {{before}} → {{after}}',
    before: '施術前の痛み {{pain}}',
    after: '施術後の痛み {{pain}}',
  },
  chart: {
    title: '痛みの推移',
    period: '表示期間',
    periods: {month: '1か月', quarter: '3か月', year: '1年', all: '全期間'},
    series: {before: '施術前', after: '施術後', reported: '経過報告'},
    visitCount_other: '施術{{count}}回',
    reportCount_other: '報告{{count}}回',
    month: '{{year}}年{{month}}',
    averageNote: '線は移動平均を表しています。',
    emptyPeriod: 'この期間の痛みの記録はありません。',
    summary: '痛みの推移を0から10で表したグラフです。',
    pointSummary: '{{series}}：{{firstDate}}に{{firstPain}}。',
    seriesSummary:
      '{{series}}：{{firstDate}}の{{firstPain}}から{{lastDate}}の{{lastPain}}へ。最小{{minPain}}、最大{{maxPain}}。',
  },
  detail: {
    title: '施術記録',
    stages: {before: '施術前', after: '施術後'},
    photos: {before: '施術前の写真', after: '施術後の写真'},
    noPhoto: '写真なし',
    methods: '施術内容',
    points: '使用したツボ',
    notes: '担当者より',
    ask: '質問',
    bookAgain: 'もう一度予約',
    unsharedTitle: 'この記録はご覧いただけません',
    unsharedMessage: '鍼灸院が共有を終了しました。',
  },
};
