import {createUniqueName, publishTestClinic} from './support/clinics';
import {expect, test} from './support/fixtures';

test('acceptance check 2: filters', async ({phone, patient, stack}) => {
  const area = createUniqueName('Area');
  const clinicA = await publishTestClinic(stack, {
    area,
    hasPrivateRoom: true,
    specialties: ['beauty'],
  });
  await publishTestClinic(stack, {area});
  await phone.launchSignedIn(patient);
  await phone.page.getByRole('searchbox').fill(area);
  const cards = phone.getButton(new RegExp(area));
  await expect(cards).toHaveCount(2);

  await phone.getControl('checkbox', 'Private room').click();

  await expect(cards).toHaveText([new RegExp(clinicA.name)]);
});

test('granted location shows the distance', async ({
  phone,
  patient,
  stack,
  context,
}) => {
  const clinic = await publishTestClinic(stack, {lat: 43, lng: 141});
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({latitude: 43.01, longitude: 141});
  await phone.launchSignedIn(patient);

  await phone.getControl('switch', 'Near me').click();

  await expect(phone.getButton(new RegExp(clinic.name))).toContainText(
    '1.1 km',
  );
});
