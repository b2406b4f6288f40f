import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ClinicRead} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Chip} from '../../components/Chip';
import {HorizontalScroll} from '../../components/HorizontalScroll';
import {Column} from '../../components/Layout';
import {useScrollToSelection} from './useScrollToSelection';

type PractitionerChoice = {staffId: string | undefined; female: boolean};

type Props = {
  clinic: ClinicRead;
  choice: PractitionerChoice;
  onChange(choice: PractitionerChoice): void;
};

export function PractitionerSelector({clinic, choice, onChange}: Props) {
  const {t} = useTranslation();
  const {scrollRef, recordItemLayout} = useScrollToSelection(choice.staffId);
  return (
    <Column gap={8}>
      <AppText bold role="heading">
        {t('booking.picker.practitioner')}
      </AppText>
      <HorizontalScroll
        ref={scrollRef}
        role="radiogroup"
        aria-label={t('booking.picker.practitioner')}>
        <Chip
          role="radio"
          label={t('booking.picker.anyone')}
          selected={!choice.staffId && !choice.female}
          onPress={() => onChange({staffId: undefined, female: false})}
        />
        {(clinic.hasFemaleStaff || choice.female) && (
          <Chip
            role="radio"
            label={t('booking.picker.female')}
            selected={choice.female}
            onPress={() => onChange({staffId: undefined, female: true})}
          />
        )}
        {clinic.staff.map(staff => (
          <View
            key={staff.id}
            onLayout={event => recordItemLayout(staff.id, event)}>
            <Chip
              role="radio"
              label={staff.name}
              avatar={<Avatar subject={staff} size={34} />}
              selected={staff.id === choice.staffId}
              onPress={() => onChange({staffId: staff.id, female: false})}
            />
          </View>
        ))}
      </HorizontalScroll>
    </Column>
  );
}
