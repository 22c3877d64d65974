import { screen, waitFor } from '@testing-library/react-native';

import { createOnboardedPlatform, launchApp } from '@test/launch-app';
import { typeQuery } from '@test/search';

/** Indexing the whole catalog takes seconds under Jest. */
const INDEXING_TIMEOUT_MS = 40_000;

test('"Hanuman" has results under Poojas, Mantras and Texts', async () => {
  await launchApp(createOnboardedPlatform(), '/search');

  await typeQuery('Hanuman');
  await waitFor(() => expect(screen.queryAllByText('Getting search ready…').length).toBe(0), {
    timeout: INDEXING_TIMEOUT_MS,
  });

  const expectedTexts = [
    'Poojas',
    'Tuesday Hanuman Pooja',
    'Mantras',
    'Hanuman Mantra',
    'Texts',
    'Hanuman Chalisa',
  ];
  const elements = screen.getAllByText(new RegExp(`^(${expectedTexts.join('|')})$`));
  expectedTexts.forEach((text, index) => expect(elements[index]).toHaveTextContent(text));
});
