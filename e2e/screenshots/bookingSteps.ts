export const TIME = /^\d\d:\d\d$/;

/** From Clinic detail, opens the picker on a day that has several open times. */
export async function openPicker(phone, t, buttonName = t('clinic.book')) {
  await phone.getButton(buttonName).click();
  const openDay = new RegExp(
    t('booking.picker.openCount', {count: '([6-9]|\\d\\d)'}),
  );
  await phone.getControl('radio', openDay).first().click();
}
