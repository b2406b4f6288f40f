/** The fictional course of treatment of the demo patient. */
import type {Symptom} from '../../../src/api/generated';
import type {LocalizedText} from './menus';
import type {DEMO_STAFF} from './staff';

export type DemoVisit = {
  daysAgo: number;
  staffExternalId: keyof typeof DEMO_STAFF;
  methods: LocalizedText[];
  points: LocalizedText[];
  notes: LocalizedText;
  painBefore: number;
  painAfter: number;
  hasPhotos: boolean;
  isShared: boolean;
};

type DemoReport = {
  daysAgo: number;
  pain: number;
  symptoms: Symptom[];
  comment?: LocalizedText;
};

const ACUPUNCTURE = {en: 'Acupuncture', ja: '鍼'};
const MOXIBUSTION = {en: 'Moxibustion', ja: 'お灸'};
const ELECTROACUPUNCTURE = {en: 'Electroacupuncture', ja: '電気鍼'};

const GB20 = {en: 'Fuchi GB20', ja: '風池'};
const GB21 = {en: 'Kensei GB21', ja: '肩井'};
const LI4 = {en: 'Gokoku LI4', ja: '合谷'};
const BL10 = {en: 'Tenchu BL10', ja: '天柱'};
const SI11 = {en: 'Tenso SI11', ja: '天宗'};

/** Shorter than the age of the last of `DEMO_REPORTS`, so that a report is due. */
export const DEMO_REPORT_INTERVAL_DAYS = 3;

export const DEMO_VISITS: DemoVisit[] = [
  {
    daysAgo: 67,
    staffExternalId: 'staff-01',
    methods: [ACUPUNCTURE],
    points: [GB21, BL10],
    notes: {
      en: 'Your right shoulder sits higher than the left, and the neck is very tight. We started gently. You may feel sleepy this evening.',
      ja: '右肩が左より上がっており、首の緊張も強い状態でした。初回のため弱めの刺激にしています。今夜は眠気が出ることがあります。',
    },
    painBefore: 8,
    painAfter: 5,
    hasPhotos: true,
    isShared: true,
  },
  {
    daysAgo: 53,
    staffExternalId: 'staff-01',
    methods: [ACUPUNCTURE, MOXIBUSTION],
    points: [GB21, GB20, BL10],
    notes: {
      en: 'The headaches are less frequent. At your desk, stand up and roll your shoulders once an hour.',
      ja: '頭痛の回数が減ってきました。デスクワーク中は1時間に一度立ち上がり、肩を回してみてください。',
    },
    painBefore: 7,
    painAfter: 4,
    hasPhotos: false,
    isShared: true,
  },
  {
    daysAgo: 39,
    staffExternalId: 'staff-07',
    methods: [ELECTROACUPUNCTURE],
    points: [GB21, SI11],
    notes: {
      en: 'The stiffness came back in a busy week, so we worked on the muscles around the shoulder blade.',
      ja: 'お仕事が忙しく、こりが戻っていたため、肩甲骨まわりを中心に施術しました。',
    },
    painBefore: 7,
    painAfter: 3,
    hasPhotos: false,
    isShared: true,
  },
  {
    daysAgo: 22,
    staffExternalId: 'staff-01',
    methods: [ACUPUNCTURE],
    points: [GB21, GB20, SI11],
    notes: {
      en: 'Your neck now turns equally to both sides. Keep up the stretches after your bath.',
      ja: '首の動きの左右差がなくなりました。入浴後のストレッチを続けてください。',
    },
    painBefore: 5,
    painAfter: 3,
    hasPhotos: false,
    isShared: true,
  },
  {
    daysAgo: 13,
    staffExternalId: 'staff-07',
    methods: [ACUPUNCTURE],
    points: [GB21],
    notes: {
      en: 'Draft: not yet reviewed for sharing.',
      ja: '下書き（共有前の確認待ち）',
    },
    painBefore: 5,
    painAfter: 2,
    hasPhotos: false,
    isShared: false,
  },
  {
    daysAgo: 4,
    staffExternalId: 'staff-01',
    methods: [ACUPUNCTURE, MOXIBUSTION],
    points: [GB21, GB20, LI4],
    notes: {
      en: 'The right shoulder has loosened well. Keep it warm tonight and come back in about two weeks.',
      ja: '右肩がよくゆるみ、左右の高さもそろってきました。今夜は冷やさないようにして、2週間後を目安にお越しください。',
    },
    painBefore: 4,
    painAfter: 1,
    hasPhotos: true,
    isShared: true,
  },
];

export const DEMO_REPORTS: DemoReport[] = [
  {daysAgo: 60, pain: 6, symptoms: ['stiffness', 'headache', 'poor_sleep']},
  {
    daysAgo: 45,
    pain: 6,
    symptoms: ['stiffness', 'fatigue'],
    comment: {
      en: 'Long days at work this week.',
      ja: '今週は残業が続いています。',
    },
  },
  {daysAgo: 31, pain: 4, symptoms: ['stiffness', 'poor_sleep']},
  {daysAgo: 16, pain: 4, symptoms: ['stiffness']},
  {
    daysAgo: 9,
    pain: 3,
    symptoms: ['stiffness'],
    comment: {
      en: 'No headache all week.',
      ja: '今週は頭痛がありませんでした。',
    },
  },
];
