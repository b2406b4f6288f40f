import {addFavorite} from '../../src/api/generated';
import {test} from './fixtures';

test('favourites', async ({
  phone,
  patient,
  demoClinics: [aoba, , stride],
  t,
  captureScreen,
}) => {
  await addFavorite({client: patient.client, path: {clinicId: aoba.id}});
  await addFavorite({client: patient.client, path: {clinicId: stride.id}});
  await phone.launchSignedIn(patient);
  await phone.openTab(t('common.tabs.MyPage'));
  await phone.getButton(new RegExp(t('favorites.title'))).click();
  await captureScreen('favorites', phone.getText(stride.name));
  await phone.getButton(new RegExp(stride.name)).click();
  await captureScreen('clinic-favorite', phone.getButton(t('clinic.book')));
});
