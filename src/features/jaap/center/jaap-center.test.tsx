import { screen } from '@testing-library/react-native';

import { findMala, launchOffline, openCounterFromList, tapMala } from '@test/jaap';
import { killApp, launchApp, pressControl } from '@test/launch-app';

describe('Jaap Center', () => {
  const listMantraTitles = () =>
    screen
      .getAllByLabelText(/^Meaning of /)
      .map(({ props }) => props.accessibilityLabel.replace('Meaning of ', ''));

  test('a starred mantra is listed first, also after a restart', async () => {
    const { platform } = await launchOffline('/jaap');

    await pressControl('Add Rudra Gayatri to favourites');
    await screen.findByText('Favourites');
    await killApp(platform);
    await launchApp(platform, '/jaap');

    await screen.findByText('Favourites');
    expect(listMantraTitles().slice(0, 2)).toEqual(['Rudra Gayatri', 'Ganesh Mantra']);
  });

  test('removing the last favourite hides its section', async () => {
    await launchOffline('/jaap');
    await pressControl('Add Rudra Gayatri to favourites');

    await pressControl('Remove Rudra Gayatri from favourites');

    await screen.findByText('All mantras');
    expect(screen.queryByText('Favourites')).toBeNull();
  });

  test("the deity filter lists only that deity's mantras", async () => {
    await launchOffline('/jaap');
    await screen.findByText('All mantras');

    await pressControl('Hanuman', 'radio');

    expect(listMantraTitles()).toEqual(['Hanuman Mantra', 'Hanuman Gayatri']);
  });

  test('leaving the counter keeps the session, and the top card resumes it', async () => {
    await openCounterFromList();
    await tapMala(64);

    await pressControl('Back');
    await pressControl('Resume at 64');

    expect(await findMala()).toHaveAccessibleName('64 of 108');
  });
});
