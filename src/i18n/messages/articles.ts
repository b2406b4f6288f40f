import type {Japanese} from '../Japanese';

export const en = {
  categories: {all: 'All', relief: 'Symptom relief', prevention: 'Prevention'},
  new: 'New',
  stepCount_one: '{{count}} step',
  stepCount_other: '{{count}} steps',
  supervisedBy: 'Supervised by {{supervisor}}',
  notReviewed: 'Not reviewed by an expert',
  publishedOn: 'Published {{date}}',
  disclaimer:
    'This is general information, not a diagnosis. If a symptom is severe, sudden or does not go away, see a doctor.',
  linkFailed: 'The link could not be opened.',
  emptyTitle: 'No articles here yet',
  emptyMessage: 'New self-care articles are added over time.',
  checkAgain: 'Check again',
  showAll: 'Show all articles',
};

export const ja: Japanese<typeof en> = {
  categories: {all: 'すべて', relief: '症状ケア', prevention: '予防'},
  new: '新着',
  stepCount_other: '{{count}}ステップ',
  supervisedBy: '監修：{{supervisor}}',
  notReviewed: '専門家の監修を受けていません',
  publishedOn: '{{date}}公開',
  disclaimer:
    'この記事は一般的な情報であり、診断に代わるものではありません。強い症状や急な症状、長引く症状がある場合は、医療機関を受診してください。',
  linkFailed: 'リンクを開けませんでした。',
  emptyTitle: '記事はまだありません',
  emptyMessage: 'セルフケアの記事は順次追加されます。',
  checkAgain: '更新する',
  showAll: 'すべての記事を見る',
};
