import { buildSampleRecords } from '@test/fixtures/user-records';

import { parseBackup, serializeBackup, type Backup } from './backup-file';

const BACKUP: Backup = {
  exportedAt: Date.parse('2027-10-26T09:41:00+05:30'),
  settings: { userName: 'सुनीता', fontScale: 1.2 },
  records: buildSampleRecords(),
};
const FILE_TEXT = serializeBackup(BACKUP);

const parseText = (text: string) => parseBackup(Buffer.from(text));

function parseEditedFile(editFile: (file: any) => unknown) {
  const file = JSON.parse(FILE_TEXT);
  editFile(file);
  return parseText(JSON.stringify(file));
}

test.each([
  ['as exported', FILE_TEXT],
  ['with a byte order mark', `\ufeff${FILE_TEXT}`],
  ['re-indented', JSON.stringify(JSON.parse(FILE_TEXT), null, '\t').replaceAll('\n', '\r\n')],
])('a file %s gives the same backup', (_, text) => {
  expect(parseText(text)).toEqual({ backup: { ...BACKUP, version: 1 } });
});

test('a file cut at any byte is truncated', () => {
  const bytes = Buffer.from(FILE_TEXT);

  const results = Array.from(bytes, (_, byteCount) => parseBackup(bytes.subarray(0, byteCount)));

  expect(results).toEqual(Array(bytes.length).fill({ failure: 'truncated' }));
});

test.each([
  ['a trailing comma', FILE_TEXT.replace(/}$/, ',}')],
  ['a comment', `// Old phone\n${FILE_TEXT}`],
])('a whole file with %s is malformed', (_, text) => {
  expect(parseText(text)).toEqual({ failure: 'malformed' });
});

test.each(['date,count\n2027-10-26,108', 'null', '[]', '{"format":"other-app","version":9}'])(
  '%j is foreign',
  (text) => {
    expect(parseText(text)).toEqual({ failure: 'foreign' });
  },
);

test.each([
  ['a JPEG', Buffer.from([0xff, 0xd8, 0xff, 0xe0])],
  ['a backup saved as UTF-16', Buffer.from(`\ufeff${FILE_TEXT}`, 'utf16le')],
])('%s is undecodable', (_, bytes) => {
  expect(parseBackup(bytes)).toEqual({ failure: 'undecodable' });
});

test('a newer version is reported whatever its other fields are', () => {
  expect(parseText('{"format":"vidhivat-backup","version":2}')).toEqual({
    failure: 'newerVersion',
  });
});

test.each([
  ['jaap_sessions', 'count', -1],
  ['jaap_sessions', 'count', '108'],
  ['jaap_sessions', 'goal', 12],
  ['jaap_sessions', 'localDate', '2027-02-30'],
  ['jaap_sessions', 'startedAt', BACKUP.exportedAt / 1000],
  ['pooja_completions', 'startedAt', 9e15],
  ['samagri_checks', 'checkedItemIds', 'diya'],
  ['favourites', 'updatedAt', undefined],
])('%s.%s of %j is reported by its table and row number', (table, column, value) => {
  const result = parseEditedFile((file) => (file.records[table][0][column] = value));

  expect(result).toEqual({ failure: 'invalidRecord', record: { table, rowNumber: 1 } });
});

test.each([
  ['an export time in seconds', (file) => (file.exportedAt /= 1000)],
  ['a missing table', (file) => delete file.records.bookmarks],
])('%s is an invalid field outside any record', (_, editFile) => {
  expect(parseEditedFile(editFile)).toEqual({ failure: 'invalidField' });
});

test('a record made on the day that the clock was reset to 1970 is accepted', () => {
  const addedAt = Date.parse('1970-01-01T05:00:00Z');

  const result = parseEditedFile((file) => (file.records.favourites[0].addedAt = addedAt));

  expect(result).toHaveProperty('backup.records.favourites.0.addedAt', addedAt);
});

test('a note is limited to 500 code points, as in the database', () => {
  const parseWithNote = (note: string) =>
    parseEditedFile((file) => (file.records.bookmarks[0].note = note));

  expect(parseWithNote('🙏'.repeat(500))).toHaveProperty('backup');
  expect(parseWithNote('🙏'.repeat(501))).toHaveProperty('failure', 'invalidRecord');
});

test('an invalid setting is dropped, and the others are kept', () => {
  const result = parseEditedFile((file) => (file.settings.fontScale = 40));

  expect(result).toHaveProperty('backup.settings', { userName: 'सुनीता' });
});
