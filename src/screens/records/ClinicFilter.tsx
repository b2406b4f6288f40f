import {useTranslation} from 'react-i18next';
import type {LinkRead} from '../../api/generated';
import {Chip} from '../../components/Chip';
import {HorizontalScroll} from '../../components/HorizontalScroll';

type Props = {
  links: LinkRead[];
  selectedLinkId: string | undefined;
  onSelect(linkId: string | undefined): void;
};

export function ClinicFilter({links, selectedLinkId, onSelect}: Props) {
  const {t} = useTranslation();
  const options = [
    {linkId: undefined, label: t('records.allClinics')},
    ...links.map(link => ({linkId: link.id, label: link.clinic.name})),
  ];
  return (
    <HorizontalScroll role="radiogroup">
      {options.map(({linkId, label}) => (
        <Chip
          key={String(linkId)}
          role="radio"
          label={label}
          selected={linkId === selectedLinkId}
          onPress={() => onSelect(linkId)}
        />
      ))}
    </HorizontalScroll>
  );
}
