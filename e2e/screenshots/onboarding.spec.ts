import { captureScreens } from '../support/capture-screens';

const VARANASI_PATTERN = /^(Varanasi|वाराणसी),/;

captureScreens('onboarding', async ({ page, language, t, openPath, saveScreenshot }) => {
  const pressButton = (key: string, values?: object) =>
    page.getByRole('button', { name: t(key, values) }).click();
  const searchField = page.getByRole('textbox', { name: t('location:searchLabel') });

  await openPath('/', { settings: { isOnboarded: false, location: null } });
  await page.getByRole('radio', { name: 'English' }).waitFor();
  await saveScreenshot('onboarding-1-language');

  await pressButton('common:continue');
  await saveScreenshot('onboarding-2-location');

  await page.context().grantPermissions([]);
  await pressButton('location:useMyLocation');
  await searchField.waitFor();
  await saveScreenshot('onboarding-3-location-denied');

  await searchField.fill('Xyzzyq');
  await page.getByText(t('location:noMatch.title')).waitFor();
  await saveScreenshot('onboarding-4-city-no-match');

  await searchField.fill({ en: 'Va', hi: 'वा' }[language]);
  await page.getByRole('radio', { name: VARANASI_PATTERN }).click();
  await saveScreenshot('onboarding-5-city-selected');

  await pressButton('location:useCity', { cityName: { en: 'Varanasi', hi: 'वाराणसी' }[language] });
  await saveScreenshot('onboarding-6-reminders');
});

captureScreens('change of location', async ({ page, t, openPath, saveScreenshot }) => {
  const locateButton = page.getByRole('button', { name: t('location:useMyLocation') });

  await openPath('/location');
  await locateButton.waitFor();
  await saveScreenshot('location-1-current');

  await page.context().grantPermissions([]);
  await locateButton.click();
  await page.getByText(t('location:typeCityInstead')).waitFor();
  await saveScreenshot('location-2-denied');

  await page.getByRole('textbox').fill('Longyearbyen');
  await page.getByRole('radio', { name: /^Longyearbyen/ }).waitFor();
  await page.clock.setSystemTime('2027-12-21T12:00:00Z');
  await page.getByRole('radio', { name: /^Longyearbyen/ }).click();
  await saveScreenshot('location-3-polar-night');
});
