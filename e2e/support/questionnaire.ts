import {BODY_WIDTH, type BodySide} from '../../src/assets/bodyPaths';
import type {Phone} from './Phone';

/** Taps a point given in the coordinates of the diagram's paths. */
export async function tapBodyDiagram(
  {page}: Phone,
  side: BodySide,
  {x, y}: {x: number; y: number},
) {
  const diagram = page.getByTestId(`body-${side}`);
  const scale = (await diagram.boundingBox()).width / BODY_WIDTH;
  await diagram.click({position: {x: x * scale, y: y * scale}});
}

/** Chooses `answer` for every question of the current step that offers it. */
export async function answerAllQuestions(phone: Phone, answer: string) {
  const radios = phone.getControl('radio', answer);
  await radios.first().waitFor();
  for (const radio of await radios.all()) {
    await radio.click();
  }
}
