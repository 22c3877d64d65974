import { captureScreens } from '../support/capture-screens';

const VARANASI_PATTERN = /^(Varanasi|वाराणसी),/;
/** The language prompt is bilingual, and its screen stays mounted under the later steps. */
const AUDIT_OPTIONS = { expectedLatinPattern: /^Choose your language$/ };

captureScreens('onboarding', async ({ page, language, t, openPath, saveScreenshot }) => {
  const pressButton = (key: string, values?: object) =>
    page.getByRole('button', { name: t(key, values) }).click();
  const searchField = page.getByRole('textbox', { name: t('location:searchLabel') });

  await openPath('/', { settings: { isOnboarded: false, location: null } });
  await page.getByRole('radio', { name: 'English' }).waitFor();
  await saveScreenshot('onboarding-1-language', AUDIT_OPTIONS);

  await pressButton('common:continue');
  await saveScreenshot('onboarding-2-location', AUDIT_OPTIONS);

  await page.context().grantPermissions([]);
  await pressButton('location:useMyLocation');
  await searchField.waitFor();
  await saveScreenshot('onboarding-3-location-denied', AUDIT_OPTIONS);

  await searchField.fill('Xyzzyq');
  await page.getByText(t('location:noMatch.title')).waitFor();
  await saveScreenshot('onboarding-4-city-no-match', AUDIT_OPTIONS);

  await searchField.fill({ en: 'Va', hi: 'वा' }[language]);
  await page.getByRole('radio', { name: VARANASI_PATTERN }).click();
  await saveScreenshot('onboarding-5-city-selected', AUDIT_OPTIONS);

  await pressButton('location:useCity', { cityName: { en: 'Varanasi', hi: 'वाराणसी' }[language] });
  await saveScreenshot('onboarding-6-reminders', AUDIT_OPTIONS);
});

captureScreens('change of location', async ({ page, t, openPath, saveScreenshot }) => {
  const locateButton = page.getByRole('button', { name: t('location:useMyLocation') });
  const polarCityOption = page.getByRole('radio', { name: /^(Longyearbyen|लॉन्गइयरब्येन),/ });

  await openPath('/location');
  await locateButton.waitFor();
  await saveScreenshot('location-1-current');

  await page.context().grantPermissions([]);
  await locateButton.click();
  await page.getByText(t('location:typeCityInstead')).waitFor();
  await saveScreenshot('location-2-denied');

  await page.getByRole('textbox').fill('Longyearbyen');
  await polarCityOption.waitFor();
  await page.clock.setSystemTime('2027-12-21T12:00:00Z');
  await polarCityOption.click();
  await saveScreenshot('location-3-polar-night', { expectedLatinPattern: /^Longyearbyen/ });
});

captureScreens('unreadable city list', async ({ page, t, openPath, saveScreenshot }) => {
  await page.route(/\/cities[^/]*\.txt/, (route) => route.abort());
  await openPath('/location');
  await page.getByRole('textbox').fill('अल्मोड़ा');
  await page.getByText(t('location:cityListFailed')).waitFor();
  await saveScreenshot('location-4-city-list-failed');
});
