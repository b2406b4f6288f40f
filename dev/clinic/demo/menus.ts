import type {Locale, Specialty} from '../../../src/api/generated';

export type LocalizedText = Record<Locale, string>;

type DemoMenu = {name: LocalizedText; minutes: number; priceYen: number};

export const DEMO_MENUS: Record<Specialty, DemoMenu[]> = {
  treatment: [
    {
      name: {en: 'Full-body acupuncture', ja: '全身鍼灸コース'},
      minutes: 60,
      priceYen: 6600,
    },
    {
      name: {en: 'Neck and shoulder care', ja: '首・肩集中コース'},
      minutes: 30,
      priceYen: 4400,
    },
    {
      name: {
        en: 'First visit with consultation',
        ja: '初回カウンセリング付きコース',
      },
      minutes: 90,
      priceYen: 8800,
    },
  ],
  beauty: [
    {
      name: {en: 'Facial acupuncture', ja: '美容鍼フェイシャル'},
      minutes: 60,
      priceYen: 7700,
    },
    {
      name: {en: 'Facial and body', ja: '美容鍼＋全身調整'},
      minutes: 90,
      priceYen: 12_100,
    },
  ],
  sports: [
    {
      name: {en: 'Runner care', ja: 'ランナーケア'},
      minutes: 30,
      priceYen: 5500,
    },
    {
      name: {en: 'Sports conditioning', ja: 'スポーツコンディショニング'},
      minutes: 60,
      priceYen: 8250,
    },
  ],
};
