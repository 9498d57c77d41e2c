import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createNativeSharing } from '@/services/native/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shareTextFile shares the new content when a file of that name exists', async () => {
  const sharing = createNativeSharing();
  const metadata = { fileName: 'setup.json', mimeType: 'application/json' };
  await sharing.shareTextFile({ ...metadata, content: 'earlier content' });

  await sharing.shareTextFile({ ...metadata, content: 'Süd' });

  const [uri = ''] = jest.mocked(shareAsync).mock.lastCall ?? [];
  expect([new File(uri).name, await new File(uri).text()]).toEqual(['setup.json', 'Süd']);
});

test('sharePdf declares the PDF media type', async () => {
  await createNativeSharing().sharePdf('file:///labels.pdf');

  expect(shareAsync).toHaveBeenLastCalledWith('file:///labels.pdf', { mimeType: 'application/pdf' });
});
