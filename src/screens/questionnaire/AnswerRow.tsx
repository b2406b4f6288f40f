import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {BODY_SIDES} from '../../assets/bodyPaths';
import {AppText} from '../../components/AppText';
import {Column, Row} from '../../components/Layout';
import {formatAnswer} from './answerLabels';
import {BodyDiagram} from './BodyDiagram';
import type {AnswerValues, Question} from './questions';

const DIAGRAM_HEIGHT = 200;

type Props = {question: Question; values: AnswerValues};

/** A question with its answer, read-only. */
export function AnswerRow({question, values}: Props) {
  const {t} = useTranslation();
  const answer = formatAnswer(question, values);
  const {bodyAreas = []} = values;
  return (
    <Column accessible gap={2} style={styles.row}>
      <AppText variant="secondary" color="textMuted">
        {t(`questionnaire.questions.${question.name}`)}
      </AppText>
      <AppText bold={Boolean(answer)} color={answer ? 'text' : 'textMuted'}>
        {answer || t('questionnaire.noAnswer')}
      </AppText>
      {question.kind === 'bodyAreas' && bodyAreas.length > 0 && (
        <Row aria-hidden justify="space-evenly">
          {BODY_SIDES.map(side => (
            <Column key={side} align="center">
              <BodyDiagram
                side={side}
                height={DIAGRAM_HEIGHT}
                selectedAreas={bodyAreas}
              />
              <AppText variant="caption" color="textMuted">
                {t(`questionnaire.body.${side}`)}
              </AppText>
            </Column>
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({row: {paddingVertical: 10}});
