import { Directory, File, Paths } from 'expo-file-system';
import { fireEvent, screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import * as fc from 'fast-check';
import { captureRef } from 'react-native-view-shot';
import { safeFileName } from '@/services/imageFile';
import { renderApp } from '@/test/app';
import { backend } from '@/test/backend';
import { sample } from '@/test/sample';
import { press, settled } from '@/test/steps';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

const BYTES = [137, 80, 78, 71];
const NAME = `Match-report-${sample.self.name}-${sample.relative.name}`;
const pick = jest.spyOn(Directory, 'pickDirectoryAsync');

async function exportBy(action) {
  await press(action);
  fireEvent(screen.getByTestId('report-still', { includeHiddenElements: true }), 'layout');
  await settled(100);
}

async function openReport() {
  backend.on('GET /matches', () => ({ matches: [sample.match], next: null }));
  backend.on('GET /matches/:id', () => sample.match);
  captureRef.mockImplementation(async () => {
    const shot = new File(Paths.cache, 'shot.png');
    shot.write(Uint8Array.from(BYTES));
    return shot.uri;
  });
  renderApp('/match');
  await press(/^Compared with/);
}

test('Download writes into the picked folder and replaces nothing; only a real failure is shown', async () => {
  await openReport();
  expect(screen.getAllByTestId('match-factor')).toHaveLength(8);
  const folder = new Directory(Paths.document, 'picked');
  folder.create({ intermediates: true });
  pick.mockResolvedValue(folder);
  await exportBy('Download');
  await exportBy('Download');
  await screen.findByText('The report is saved as an image.');
  expect(folder.list().map(({ name }) => name)).toEqual([`${NAME}.png`, `${NAME}-2.png`]);
  expect([...new File(folder, `${NAME}.png`).bytesSync()]).toEqual(BYTES);

  pick.mockRejectedValue({ code: 'ERR_PICKER_CANCELLED' });
  await exportBy('Download');
  expect(screen.queryByText(/saved/)).toBeNull();
  pick.mockRejectedValue(new Error('No space left'));
  await exportBy('Download');
  await screen.findByText(/could not be saved/);
});

test('Share hands a named PNG to the share sheet', async () => {
  await openReport();
  await exportBy('Share');
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  const file = new File(uri);
  expect([file.name, mimeType, [...file.bytesSync()]]).toEqual([`${NAME}.png`, 'image/png', BYTES]);
});

test('any names give a file name that is short enough and has no path or reserved character', () => {
  fc.assert(
    fc.property(fc.array(fc.string({ unit: 'binary', maxLength: 40 })), (names) => {
      const name = safeFileName(['Report', ...names]);
      expect(name).toMatch(/^Report[^\s./\\:*?"<>|\p{Cc}]*$/u);
      expect(Buffer.byteLength(`${name}-999.png`)).toBeLessThanOrEqual(255);
    }),
  );
});
