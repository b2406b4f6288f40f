/** Fictional practitioners. Each key names a portrait in `art/staff/`. */
import type {Sex} from '../../../src/api/generated';
import type {LocalizedText} from './menus';

type Expertise = {specialties: LocalizedText[]; bio: LocalizedText};
type DemoStaff = Expertise & {name: LocalizedText; sex: Sex; years: number};

const DESK_WORK: Expertise = {
  specialties: [
    {en: 'Stiff shoulders', ja: '肩こり'},
    {en: 'Headaches', ja: '頭痛'},
    {en: 'Sleep', ja: '不眠'},
  ],
  bio: {
    en: 'Most of my patients sit at a desk all day. I use very fine needles and explain each step first, so tell me if this is your first time.',
    ja: 'デスクワークによる不調を多く担当しています。細い鍼を使い、一つひとつご説明しながら進めますので、初めての方もご安心ください。',
  },
};

const BEAUTY: Expertise = {
  specialties: [
    {en: 'Facial acupuncture', ja: '美容鍼'},
    {en: 'Swelling', ja: 'むくみ'},
    {en: 'Eye strain', ja: '眼精疲労'},
  ],
  bio: {
    en: 'Skin reflects how the whole body is doing, so I ask about sleep and meals before I treat the face.',
    ja: 'お肌には全身の調子が表れます。睡眠やお食事について伺ったうえで、その日の状態に合わせて施術いたします。',
  },
};

const SPORTS: Expertise = {
  specialties: [
    {en: 'Knee pain', ja: '膝の痛み'},
    {en: 'Lower back pain', ja: '腰痛'},
    {en: 'Recovery', ja: '疲労回復'},
  ],
  bio: {
    en: 'I check how you move, then plan treatment and home exercises around your next race or match.',
    ja: '動きのくせを確認し、次の大会や試合に合わせて施術とセルフケアをご提案します。',
  },
};

const TRADITIONAL: Expertise = {
  specialties: [
    {en: 'Moxibustion', ja: 'お灸'},
    {en: 'Cold hands and feet', ja: '冷え性'},
    {en: 'Lower back pain', ja: '腰痛'},
  ],
  bio: {
    en: 'I take your pulse, use few needles and finish with warm moxa. Bring me the complaint that you have put up with for years.',
    ja: '脈をみて、少ない鍼と温かいお灸で整えます。長年がまんしてきた不調も、どうぞご相談ください。',
  },
};

export const DEMO_STAFF = {
  'staff-01': {
    name: {en: 'Misaki Sato', ja: '佐藤 美咲'},
    sex: 'f',
    years: 12,
    ...DESK_WORK,
  },
  'staff-02': {
    name: {en: 'Rina Kondo', ja: '近藤 里奈'},
    sex: 'f',
    years: 9,
    ...BEAUTY,
  },
  'staff-03': {
    name: {en: 'Yui Hayashi', ja: '林 結衣'},
    sex: 'f',
    years: 6,
    ...BEAUTY,
  },
  'staff-04': {
    name: {en: 'Aya Fujita', ja: '藤田 彩'},
    sex: 'f',
    years: 4,
    ...BEAUTY,
  },
  'staff-05': {
    name: {en: 'Keiko Ono', ja: '小野 恵子'},
    sex: 'f',
    years: 34,
    ...TRADITIONAL,
  },
  'staff-06': {
    name: {en: 'Daiki Ueda', ja: '上田 大輝'},
    sex: 'm',
    years: 8,
    ...SPORTS,
  },
  'staff-07': {
    name: {en: 'Ken Mori', ja: '森 健'},
    sex: 'm',
    years: 20,
    ...SPORTS,
  },
  'staff-08': {
    name: {en: 'Shigeru Noda', ja: '野田 茂'},
    sex: 'm',
    years: 38,
    ...TRADITIONAL,
  },
  'staff-09': {
    name: {en: 'Sota Imai', ja: '今井 颯太'},
    sex: 'm',
    years: 5,
    ...SPORTS,
  },
  'staff-10': {
    name: {en: 'Makoto Hirano', ja: '平野 誠'},
    sex: 'm',
    years: 17,
    ...DESK_WORK,
  },
} satisfies Record<string, DemoStaff>;
