import {AppText} from './AppText';
import {PublicImage} from './PublicImage';

type Props = {
  subject: {name: string; thumbnailUrl?: string | null};
  size?: number;
  shape?: 'circle' | 'square';
};

/** The thumbnail of a practitioner or clinic, or its initial. */
export function Avatar({subject, size = 40, shape = 'circle'}: Props) {
  const [initial] = Array.from(subject.name);
  return (
    <PublicImage
      url={subject.thumbnailUrl}
      style={{
        width: size,
        height: size,
        borderRadius: size / (shape === 'circle' ? 2 : 4),
      }}
      placeholder={
        <AppText
          bold
          color="linkText"
          allowFontScaling={false}
          style={{fontSize: size * 0.4, lineHeight: size * 0.6}}>
          {initial}
        </AppText>
      }
    />
  );
}
