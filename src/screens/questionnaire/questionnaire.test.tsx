import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {Rect} from 'react-native-svg';
import {BODY_PATHS} from '../../assets/bodyPaths';
import {navigationRef} from '../../navigation/routes';
import {buildBooking, TODAY} from '../../testing/factories';
import {fakeServer} from '../../testing/fakeServer';
import {
  disconnectNetwork,
  fillField,
  openScreen,
  pressButton,
  pressControl,
  pressTab,
  renderApp,
  restartApp,
} from '../../testing/renderApp';

const SEND_ROUTE = 'PUT /bookings/booking-1/questionnaire';
const COMPLAINT = 'What would you like help with?';
const MEDICATIONS = 'Medications and supplements (optional)';
const SENT_NOTICE = /^Sent to Test Clinic/;
const QUESTIONNAIRE = {
  id: 'questionnaire-1',
  bookingId: 'booking-1',
  purpose: 'upkeep_beauty',
  pain: 0,
  bodyAreas: ['lower_back'],
  sentAt: '2027-01-04T03:00:00Z',
  answers: {
    complaint: 'Tired',
    beautyConcerns: [],
    onset: 'within_week',
    onsetDate: null,
    history: '',
    medications: 'Warfarin',
    pregnancy: 'no',
    pacemaker: 'no',
    bloodThinners: 'yes',
    metalAllergy: 'no',
    fainting: 'no',
  },
};

function serveBooking(overrides = {}) {
  const booking = buildBooking(overrides);
  fakeServer.setResponse(`GET /bookings/${booking.id}`, booking);
  fakeServer.setResponse(
    `GET /bookings/${booking.id}/questionnaire`,
    QUESTIONNAIRE,
  );
  return {bookingId: booking.id};
}

async function openQuestionnaire(bookingOverrides = {}) {
  fakeServer.setResponse(SEND_ROUTE, QUESTIONNAIRE);
  const device = await renderApp();
  await openScreen('Questionnaire', serveBooking(bookingOverrides));
  return device;
}

async function choosePurpose(purpose) {
  await pressControl('radio', purpose);
  await pressButton('Next');
}

async function openComplaintStep(purpose = /Health upkeep/) {
  const device = await openQuestionnaire();
  await choosePurpose(purpose);
  return device;
}

async function fillComplaintStep() {
  await fillField(COMPLAINT, 'Tired');
  await pressControl('radio', 'Past week');
  await pressButton('0 No pain');
}

async function openBodyStep() {
  await openComplaintStep();
  await fillComplaintStep();
  await pressButton('Next');
}

async function openHealthStep() {
  await openBodyStep();
  await pressButton('Next');
}

async function sendFromHealthStep() {
  screen
    .getAllByRole('radio', {name: 'No'})
    .forEach(radio => fireEvent.press(radio));
  await pressButton('Send');
}

async function sendFromComplaintStep() {
  await pressButton('Next');
  await pressButton('Next');
  await sendFromHealthStep();
  await screen.findByText(SENT_NOTICE);
  return fakeServer.listRequests(SEND_ROUTE)[0].body;
}

function queryCheckedRadio(question) {
  return within(screen.getByLabelText(question)).queryByRole('radio', {
    checked: true,
  });
}

describe('questions', () => {
  it.each([
    [/A condition/, 'Have you seen a doctor about it?'],
    [/Health upkeep/, 'Beauty concerns (optional)'],
    [/Sports injury/, 'Sport'],
  ])('for the purpose %s include "%s"', async (purpose, question) => {
    await openComplaintStep(purpose);

    expect(screen.getByLabelText(question)).toBeOnTheScreen();
  });

  it('require the complaint, the onset and the pain', async () => {
    await openComplaintStep();

    await pressButton('Next');

    expect(screen.getAllByText('Please answer this question.')).toHaveLength(3);
  });

  it('refuse a complaint of 1,001 characters', async () => {
    await openComplaintStep();
    await fillField(COMPLAINT, '痛'.repeat(1001));

    await pressButton('Next');

    expect(screen.getByText('Use at most 1000 characters.')).toBeOnTheScreen();
  });

  it('require all five safety answers', async () => {
    await openHealthStep();

    await pressButton('Send');

    expect(screen.getAllByText('Please answer this question.')).toHaveLength(5);
  });
});

describe('body areas', () => {
  it.each([
    ['Front', 'Right elbow'],
    ['Back', 'Left elbow'],
  ])('on the left of the %s view include "%s"', async (side, expectedName) => {
    await openBodyStep();
    await pressTab(side);
    const diagram = screen.getByTestId(/^body-/, {includeHiddenElements: true});
    const [leftTarget] = diagram
      .findAllByType(Rect)
      .sort((first, second) => first.props.x - second.props.x);

    act(leftTarget.props.onPress);

    expect(screen.getByRole('checkbox', {name: expectedName})).toBeChecked();
  });

  it('are named with the latest choice first', async () => {
    await openBodyStep();
    await pressButton('Choose from a list');

    await pressControl('checkbox', 'Face');
    await pressControl('checkbox', 'Chest');
    await pressButton('Done');

    expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Chest');
  });

  it('of the diagram are all in the list', async () => {
    const areas = new Set(
      Object.values(BODY_PATHS).flatMap(paths => paths.map(({area}) => area)),
    );
    await openBodyStep();

    await pressButton('Choose from a list');

    expect(screen.getAllByRole('checkbox')).toHaveLength(areas.size);
  });
});

describe('navigation', () => {
  it('goes back to the previous step', async () => {
    await openBodyStep();

    act(() => navigationRef.goBack());

    expect(screen.getByLabelText(COMPLAINT)).toHaveDisplayValue('Tired');
  });

  it('closes from a later step', async () => {
    await openComplaintStep();

    await pressButton('Save and close');

    expect(navigationRef.getCurrentRoute().name).toBe('Search');
  });
});

describe('draft', () => {
  it('survives a restart', async () => {
    const device = await openComplaintStep();
    await fillField(COMPLAINT, 'Tired');

    await restartApp(device);
    await openScreen('Questionnaire', serveBooking());

    expect(await screen.findByLabelText(COMPLAINT)).toHaveDisplayValue('Tired');
  });

  it('survives a change of the booking', async () => {
    await openComplaintStep();
    await fillField(COMPLAINT, 'Tired');
    await pressButton('Save and close');

    await openScreen('Questionnaire', serveBooking({id: 'booking-2'}));

    expect(await screen.findByLabelText(COMPLAINT)).toHaveDisplayValue('Tired');
  });

  it('is not shared with another visit', async () => {
    await openComplaintStep();
    await pressButton('Save and close');

    await openScreen(
      'Questionnaire',
      serveBooking({id: 'booking-2', visitId: 'visit-2'}),
    );

    expect(
      await screen.findByRole('radio', {name: /Health upkeep/}),
    ).not.toBeChecked();
  });
});

describe('sending', () => {
  it('leaves out the answers of a purpose chosen earlier', async () => {
    await openComplaintStep(/Sports injury/);
    await fillField('Sport', 'Judo');
    act(() => navigationRef.goBack());
    await choosePurpose(/Health upkeep/);
    await fillComplaintStep();

    const body = await sendFromComplaintStep();

    expect(body.answers).not.toHaveProperty('sport');
  });

  it('includes an exact onset date', async () => {
    const device = await openComplaintStep();
    await fillComplaintStep();
    await pressControl('radio', 'Choose a date');
    act(() => device.DatePicker.mock.lastCall[0].onSelect(TODAY));

    const body = await sendFromComplaintStep();

    expect(body.answers).toMatchObject({onset: 'exact_date', onsetDate: TODAY});
  });

  it('leaves out a date that an approximate onset replaced', async () => {
    const device = await openComplaintStep();
    await pressControl('radio', 'Choose a date');
    act(() => device.DatePicker.mock.lastCall[0].onSelect(TODAY));
    await fillComplaintStep();

    const body = await sendFromComplaintStep();

    expect(body.answers).toMatchObject({onset: 'within_week', onsetDate: null});
  });

  it('is disabled offline', async () => {
    await openHealthStep();

    await disconnectNetwork();

    expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
  });

  it('succeeds on Retry after a failure', async () => {
    await openHealthStep();
    fakeServer.setError(SEND_ROUTE, 500, 'internal_error');
    await sendFromHealthStep();
    await screen.findByRole('button', {name: 'Retry'});
    fakeServer.setResponse(SEND_ROUTE, QUESTIONNAIRE);

    await pressButton('Retry');

    expect(await screen.findByText(SENT_NOTICE)).toBeOnTheScreen();
  });

  it('withdraws Retry when only the response was lost', async () => {
    await openHealthStep();
    fakeServer.setError(SEND_ROUTE, 500, 'internal_error');
    serveBooking({questionnaireSentAt: QUESTIONNAIRE.sentAt});

    await sendFromHealthStep();

    await screen.findByText(SENT_NOTICE);
    expect(screen.queryByRole('button', {name: 'Retry'})).toBeNull();
  });

  it('shows the answers that another phone sent first', async () => {
    await openHealthStep();
    fakeServer.setError(SEND_ROUTE, 409, 'questionnaire_already_sent');
    serveBooking({questionnaireSentAt: QUESTIONNAIRE.sentAt});

    await sendFromHealthStep();

    expect(await screen.findByText('Warfarin')).toBeOnTheScreen();
  });

  it('is not offered for a cancelled booking', async () => {
    await openQuestionnaire({status: 'cancelled', cancelReason: 'clinic'});

    expect(await screen.findByText('This booking is closed')).toBeOnTheScreen();
  });
});

describe('a questionnaire from another client', () => {
  async function openSentQuestionnaire(overrides) {
    await renderApp();
    const params = serveBooking({questionnaireSentAt: QUESTIONNAIRE.sentAt});
    fakeServer.setResponse('GET /bookings/booking-1/questionnaire', {
      ...QUESTIONNAIRE,
      ...overrides,
    });
    await openScreen('Questionnaire', params);
  }

  it('shows a body area in free text as it was written', async () => {
    await openSentQuestionnaire({bodyAreas: ['Left jaw']});

    expect(await screen.findByText('Left jaw')).toBeOnTheScreen();
  });

  it('shows an onset date that came without an onset', async () => {
    await openSentQuestionnaire({
      answers: {...QUESTIONNAIRE.answers, onset: null, onsetDate: '2026-12-20'},
    });

    expect(await screen.findByText(/Dec 20/)).toBeOnTheScreen();
  });
});

describe('previous answers', () => {
  beforeEach(async () => {
    fakeServer.setList('GET /questionnaires', [QUESTIONNAIRE]);
    await openHealthStep();
  });

  async function answerOffer(buttonName) {
    await pressButton(/Review your answers/);
    await pressButton(buttonName);
  }

  it('are not applied when the patient declines them', async () => {
    await answerOffer('Answer again');

    expect(queryCheckedRadio(/blood thinners/)).toBeNull();
  });

  it('are applied when the patient accepts them', async () => {
    await answerOffer('Use these answers');

    expect(queryCheckedRadio(/blood thinners/)).toHaveAccessibleName('Yes');
  });

  it('do not include pregnancy', async () => {
    await answerOffer('Use these answers');

    expect(queryCheckedRadio(/pregnant/)).toBeNull();
  });

  it('do not replace typed text', async () => {
    await fillField(MEDICATIONS, 'Aspirin');

    await answerOffer('Use these answers');

    expect(screen.getByLabelText(MEDICATIONS)).toHaveDisplayValue('Aspirin');
  });
});
