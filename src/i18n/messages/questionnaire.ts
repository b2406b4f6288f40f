import type {Japanese} from '../Japanese';

export const en = {
  pain: {
    unset: 'Not set',
    none: 'None',
    mild: 'Mild',
    moderate: 'Moderate',
    severe: 'Severe',
    minimum: '0 No pain',
    maximum: '10 Worst imaginable',
  },
};

export const ja: Japanese<typeof en> = {
  pain: {
    unset: '未選択',
    none: 'なし',
    mild: '軽い',
    moderate: '中くらい',
    severe: '強い',
    minimum: '0 痛みなし',
    maximum: '10 最も強い痛み',
  },
};
