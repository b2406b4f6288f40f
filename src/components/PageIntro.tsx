import {AppText} from './AppText';
import {Column} from './Layout';

export function PageIntro({title, message}: {title: string; message: string}) {
  return (
    <Column gap={2}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="textMuted">{message}</AppText>
    </Column>
  );
}
