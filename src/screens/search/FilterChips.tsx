import {useTranslation} from 'react-i18next';
import type {Specialty} from '../../api/generated';
import {Chip} from '../../components/Chip';
import {HorizontalScroll} from '../../components/HorizontalScroll';
import {SelectChip} from '../../components/SelectChip';
import {listBookableDates, type LocalDate} from '../../utils/dates';
import {formatRelativeDate} from '../../utils/format';

export type SearchFilters = {
  sameDay?: boolean;
  availableDate?: LocalDate;
  specialty?: Specialty;
  female?: boolean;
  privateRoom?: boolean;
};

const SPECIALTIES: Specialty[] = ['treatment', 'beauty', 'sports'];

type Props = {
  filters: SearchFilters;
  today: LocalDate;
  onChange(filters: SearchFilters): void;
};

export function FilterChips({filters, today, onChange}: Props) {
  const {t} = useTranslation();
  const updateFilters = (changes: SearchFilters) =>
    onChange({...filters, ...changes});

  return (
    <HorizontalScroll>
      <Chip
        label={t('search.sameDay')}
        selected={filters.sameDay}
        onPress={() =>
          updateFilters({sameDay: !filters.sameDay, availableDate: undefined})
        }
      />
      <SelectChip
        label={t('search.specialty')}
        clearLabel={t('search.anySpecialty')}
        options={SPECIALTIES.map(value => ({
          value,
          label: t(`clinic.specialties.${value}`),
        }))}
        value={filters.specialty}
        onChange={specialty => updateFilters({specialty})}
      />
      <Chip
        label={t('clinic.femalePractitioner')}
        selected={filters.female}
        onPress={() => updateFilters({female: !filters.female})}
      />
      <Chip
        label={t('clinic.privateRoom')}
        selected={filters.privateRoom}
        onPress={() => updateFilters({privateRoom: !filters.privateRoom})}
      />
      <SelectChip
        label={t('search.date')}
        clearLabel={t('search.anyDate')}
        options={listBookableDates(today).map(value => ({
          value,
          label: formatRelativeDate(value, today),
        }))}
        value={filters.availableDate}
        onChange={availableDate =>
          updateFilters({availableDate, sameDay: undefined})
        }
      />
    </HorizontalScroll>
  );
}
