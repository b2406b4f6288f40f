import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {RecordRead} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Column, Row} from '../../components/Layout';
import {Pill} from '../../components/Pill';

function Section({title, children}: {title: string; children: ReactNode}) {
  return (
    <Column gap={8}>
      <AppText bold role="heading">
        {title}
      </AppText>
      <Row wrap gap={6}>
        {children}
      </Row>
    </Column>
  );
}

export function TreatmentCard({record}: {record: RecordRead}) {
  const {t} = useTranslation();
  const {methods, points, notes} = record;
  if (methods.length === 0 && points.length === 0 && notes === '') {
    return null;
  }
  return (
    <Card gap={16}>
      {methods.length > 0 && (
        <Section title={t('records.detail.methods')}>
          {methods.map((method, index) => (
            <Pill key={index} label={method} />
          ))}
        </Section>
      )}
      {points.length > 0 && (
        <Section title={t('records.detail.points')}>
          {points.map((point, index) => (
            <Pill key={index} label={point} tone="neutral" />
          ))}
        </Section>
      )}
      {notes !== '' && (
        <Section title={t('records.detail.notes')}>
          <AppText selectable>{notes}</AppText>
        </Section>
      )}
    </Card>
  );
}
