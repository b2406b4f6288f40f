import Dumbbell from 'lucide-react-native/icons/dumbbell';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {useTranslation} from 'react-i18next';
import type {Specialty} from '../api/generated';
import {Row} from './Layout';
import {Pill} from './Pill';

const APPEARANCES = {
  treatment: {icon: HeartPulse, tone: 'primary'},
  beauty: {icon: Sparkles, tone: 'beauty'},
  sports: {icon: Dumbbell, tone: 'sports'},
} as const;

export function SpecialtyPills({specialties}: {specialties: Specialty[]}) {
  const {t} = useTranslation();
  return (
    <Row wrap gap={6}>
      {specialties.map(specialty => (
        <Pill
          key={specialty}
          label={t(`clinic.specialties.${specialty}`)}
          {...APPEARANCES[specialty]}
        />
      ))}
    </Row>
  );
}
