/** Sample answers of the fictional clinics. They are not medical advice. */
import type {Locale, MessageRead} from '../../../src/api/generated';
import * as chatMessages from '../../../src/i18n/messages/chat';

type Topic = keyof typeof chatMessages.en.starters;

const REPLIES: Record<Locale, Record<Topic | 'photo' | 'other', string>> = {
  en: {
    effects:
      'Many patients find that stiffness and pain ease, though results vary. Tell us what bothers you most and we will suggest a plan.',
    pain: 'Our needles are about as thin as a hair. Most people feel only a light tap.',
    sideEffects:
      'You may feel drowsy for a day or get a small bruise. Please tell us first if you are pregnant or take blood thinners.',
    visitCount:
      'It depends on the symptom. We often start with four weekly visits, then review your progress together.',
    family:
      'Of course. They are welcome to wait with you or to stay in the room.',
    photo: 'Thank you for the photo. We will look at that area first.',
    other:
      'Thank you for your message. We will go through it with you at your visit.',
  },
  ja: {
    effects:
      '個人差はありますが、こりや痛みが和らいだとおっしゃる方が多いです。いちばん気になる症状を教えていただければ、施術内容をご提案します。',
    pain: '髪の毛ほどの細い鍼を使いますので、軽くトンと触れる程度に感じる方がほとんどです。',
    sideEffects:
      '施術後にだるさや小さな内出血が出ることがあります。妊娠中の方や、血液を固まりにくくするお薬を服用中の方は、事前にお知らせください。',
    visitCount:
      '症状にもよりますが、まずは週1回を4回ほど続け、経過を見ながらご相談しています。',
    family: 'もちろんです。施術中にそばで付き添っていただくこともできます。',
    photo:
      'お写真をありがとうございます。ご来院の際に、まずこちらを拝見します。',
    other: 'ご連絡ありがとうございます。ご来院の際に詳しくお伺いします。',
  },
};

/** Answers a starter question in its own language, and any other message in `language`. */
export function chooseReply(message: MessageRead, language: Locale): string {
  for (const locale of ['en', 'ja'] as const) {
    const {starters} = chatMessages[locale];
    const topics = Object.keys(starters) as Topic[];
    const topic = topics.find(key => starters[key] === message.text);
    if (topic) {
      return REPLIES[locale][topic];
    }
  }
  return REPLIES[language][message.imageUrl ? 'photo' : 'other'];
}
