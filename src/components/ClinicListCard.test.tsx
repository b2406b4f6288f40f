import {screen} from '@testing-library/react-native';
import {buildClinicCard} from '../testing/factories';
import {fakeServer} from '../testing/fakeServer';
import {renderApp} from '../testing/renderApp';

it('does not offer a time that has passed', async () => {
  const card = buildClinicCard({nextSlotStart: '2020-01-01T10:00:00+09:00'});
  fakeServer.setResponse('GET /clinics', {items: [card], nextCursor: null});

  await renderApp();

  expect(await screen.findByText('Check open times')).toBeOnTheScreen();
});
