import { act, fireEvent, screen } from '@testing-library/react-native';

export async function typeQuery(text: string) {
  const field = await screen.findByLabelText('Search poojas, mantras and texts');
  await act(async () => fireEvent.changeText(field, text));
}
