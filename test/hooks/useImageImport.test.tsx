import { act, fireEvent, screen } from '@testing-library/react-native';

import { fillField, pressControl } from '../utils/interactions';
import { pickImage, renderLayoutView } from '../utils/layoutApp';

async function startImport() {
  const app = await renderLayoutView({ layouts: [] });
  await pressControl('Import a layout');
  return app;
}

async function pressButtonTwice(name) {
  const button = screen.getByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

test.each(['Choose from photos', 'Choose from files'])('"%s" stores a named layout and its image', async (source) => {
  const { services, getStoredData } = await startImport();

  await pickImage(services, { source });
  await fillField('Name', ' Roof ');
  await pressControl('Save');

  const [imageUri] = services.files.images.getAllKeys();
  expect(getStoredData().layouts).toMatchObject([{ name: 'Roof', imageUri, width: 3000, height: 2000 }]);
});

test.each([
  ['an unsupported file', { uri: 'file:///cache/plan.pdf' }, /Export a PDF or CAD drawing as PNG or JPEG/],
  ['an oversized file', { sizeBytes: 50_000_001 }, /up to 50 MB/],
])('%s gets a message that names the cause, and nothing is stored', async (_name, file, expectedMessage) => {
  const { services, getStoredData } = await startImport();

  await pickImage(services, file);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect([...getStoredData().layouts, ...services.files.images.getAllKeys()]).toEqual([]);
});

test('a picker that fails gets a message', async () => {
  const { services } = await startImport();
  services.pickers.isFailing = true;

  await pressControl('Choose from photos');

  expect(screen.getByRole('heading', { name: 'Couldn’t open the file' })).toBeOnTheScreen();
});

test('canceling the conversion asks for no name', async () => {
  const { services } = await startImport();
  services.imageProcessor.isPaused = true;
  await pickImage(services);

  await pressControl('Cancel');
  await act(async () => services.imageProcessor.resumeConversion());

  expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen();
});

test('canceling the name prompt leaves no file', async () => {
  const { services } = await startImport();
  await pickImage(services);

  await pressControl('Cancel');

  expect(services.files.images.getAllKeys()).toEqual([]);
});

test('a failed save keeps the typed name', async () => {
  const { services } = await startImport();
  await pickImage(services);
  await fillField('Name', 'Roof');
  services.files.images.isWriteFailing = true;

  await pressControl('Save');

  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Roof');
});

test('a double tap on Save stores one layout and one file', async () => {
  const { services, getStoredData } = await startImport();
  await pickImage(services);

  await pressButtonTwice('Save');

  expect(getStoredData().layouts).toHaveLength(1);
  expect(services.files.images.getAllKeys()).toEqual([getStoredData().layouts[0].imageUri]);
});

test('a double tap on a source starts one import', async () => {
  const { services } = await startImport();
  services.pickers.isFailing = true;

  await pressButtonTwice('Choose from files');

  expect(screen.getAllByText('Couldn’t open the file', { includeHiddenElements: true })).toHaveLength(1);
});
