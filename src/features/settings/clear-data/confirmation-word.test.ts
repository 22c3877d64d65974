import { isConfirmationWord } from './confirmation-word';

test.each(['CLEAR', 'clear', '  Clear\u00a0', 'मिटाओ', ' मिटाओ ', 'मिटा\u200cओ', 'mitao', 'क्लियर'])(
  '%j confirms',
  (text) => {
    expect(isConfirmationWord(text)).toBe(true);
  },
);

test.each(['', ' ', 'CLEA', 'do not clear', 'मत मिटाओ'])('%j does not confirm', (text) => {
  expect(isConfirmationWord(text)).toBe(false);
});
