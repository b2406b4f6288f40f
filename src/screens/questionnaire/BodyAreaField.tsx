import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BODY_SIDES, type BodySide} from '../../assets/bodyPaths';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {HorizontalScroll} from '../../components/HorizontalScroll';
import {Column, Row} from '../../components/Layout';
import {SegmentedControl} from '../../components/SegmentedControl';
import {CARD_GAP} from '../../theme/tokens';
import {formatBodyArea} from './answerLabels';
import {toggleChoice} from './answers';
import {BodyAreaSheet} from './BodyAreaSheet';
import {BodyDiagram} from './BodyDiagram';

const DIAGRAM_HEIGHT = 384;

type Props = {value: string[] | undefined; onChange(value: string[]): void};

export function BodyAreaField({value = [], onChange}: Props) {
  const {t} = useTranslation();
  const [side, setSide] = useState<BodySide>('front');
  const [isListOpen, setIsListOpen] = useState(false);
  const toggleArea = (area: string) => onChange(toggleChoice(value, area));

  return (
    <Column gap={CARD_GAP}>
      <Card padding={12} gap={8}>
        <SegmentedControl
          placement="content"
          options={BODY_SIDES.map(option => ({
            value: option,
            label: t(`questionnaire.body.${option}`),
          }))}
          value={side}
          onChange={setSide}
        />
        <Row gap={0}>
          <DirectionLabel direction={side === 'front' ? 'right' : 'left'} />
          <BodyDiagram
            side={side}
            height={DIAGRAM_HEIGHT}
            selectedAreas={value}
            onToggle={toggleArea}
          />
          <DirectionLabel direction={side === 'front' ? 'left' : 'right'} />
        </Row>
      </Card>
      <HorizontalScroll>
        <Chip
          hasOptions
          role="button"
          label={t('questionnaire.body.chooseFromList')}
          onPress={() => setIsListOpen(true)}
        />
        {/* Latest first, so that the name of the tapped area is in view. */}
        {[...value].reverse().map(area => (
          <Chip
            key={area}
            selected
            label={formatBodyArea(area)}
            onPress={() => toggleArea(area)}
          />
        ))}
      </HorizontalScroll>
      <BodyAreaSheet
        visible={isListOpen}
        selectedAreas={value}
        onToggle={toggleArea}
        onClose={() => setIsListOpen(false)}
      />
    </Column>
  );
}

function DirectionLabel({direction}: {direction: 'left' | 'right'}) {
  const {t} = useTranslation();
  return (
    <Column fill aria-hidden>
      <AppText
        centered
        variant="secondary"
        color="textMuted"
        maxFontSizeMultiplier={1.2}>
        {t(`questionnaire.body.${direction}`)}
      </AppText>
    </Column>
  );
}
