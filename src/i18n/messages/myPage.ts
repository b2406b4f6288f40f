import type {Japanese} from '../Japanese';

export const en = {
  verify: {
    notice: 'Verify your e-mail so that clinics can share records with you',
  },
};

export const ja: Japanese<typeof en> = {
  verify: {
    notice: '施術記録を受け取るには、メールアドレスの確認が必要です',
  },
};
