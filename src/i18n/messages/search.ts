import type {Japanese} from '../Japanese';

export const en = {
  placeholder: 'Clinic, area or symptom',
  clearText: 'Clear search text',
  searching: 'Searching',
  nearMe: 'Near me',
  sameDay: 'Same-day',
  date: 'Date',
  anyDate: 'Any date',
  specialty: 'Specialty',
  anySpecialty: 'Any specialty',
  next: 'Next',
  visited: 'Clinics you opened before',
  noOpenTimes: 'No open times',
  priceFrom: 'from {{price}}',
  emptyTitle: 'No clinics match these filters',
  emptyMessage: 'Try fewer filters or another area.',
  clearFilters: 'Clear filters',
  location: {
    denied: 'Location is turned off',
    failed: 'Your location could not be found',
    sortedByArea: 'Clinics are sorted by area.',
  },
};

export const ja: Japanese<typeof en> = {
  placeholder: '院名・エリア・お悩み',
  clearText: '検索ワードを消去',
  searching: '検索中',
  nearMe: '現在地',
  sameDay: '当日予約OK',
  date: '日付',
  anyDate: '指定しない',
  specialty: '得意分野',
  anySpecialty: '指定しない',
  next: '最短',
  visited: '閲覧した鍼灸院',
  noOpenTimes: '現在空きがありません',
  priceFrom: '{{price}}〜',
  emptyTitle: '条件に合う鍼灸院がありません',
  emptyMessage: '条件やエリアを変えてお試しください。',
  clearFilters: '条件をクリア',
  location: {
    denied: '位置情報がオフになっています',
    failed: '現在地を取得できませんでした',
    sortedByArea: 'エリア順に表示しています。',
  },
};
