import {useTranslation} from 'react-i18next';
import {AppText} from './AppText';
import {Column} from './Layout';

const SECTIONS = ['collected', 'purpose', 'sharing', 'deletion'] as const;

export function ConsentText() {
  const {t} = useTranslation();
  return (
    <Column gap={16}>
      {SECTIONS.map(section => (
        <Column key={section} gap={2}>
          <AppText bold role="heading">
            {t(`auth.consent.${section}.title`)}
          </AppText>
          <AppText color="textMuted">
            {t(`auth.consent.${section}.body`)}
          </AppText>
        </Column>
      ))}
    </Column>
  );
}
