import { act, fireEvent, screen } from '@testing-library/react-native';

import { fillField, pressControl } from '../../utils/interactions';
import { fillNewSystem, openSystemEditor } from '../../utils/systemScreens';

async function typeHost(text) {
  for (let length = 1; length <= text.length; length++) await fillField('Host', text.slice(0, length));
}

describe('address', () => {
  test('a URL pasted into Host fills the address fields', async () => {
    await fillNewSystem();

    await fillField('Host', 'http://10.0.4.20:1881/hmi/');

    expect(screen.getByRole('radio', { name: 'http' })).toBeChecked();
    expect(screen.getByLabelText('Host')).toHaveDisplayValue('10.0.4.20');
    expect(screen.getByLabelText('Port')).toHaveDisplayValue('1881');
    expect(screen.getByLabelText('Virtual folder')).toHaveDisplayValue('hmi');
  });

  test('a URL is not split while it is typed', async () => {
    await fillNewSystem();

    await typeHost('hmi:8443/web');

    expect(screen.getByLabelText('Host')).toHaveDisplayValue('hmi:8443/web');
  });

  test('Save splits a typed URL', async () => {
    const { getStoredSystem } = await fillNewSystem();
    await typeHost('hmi:8443/web');

    await pressControl('Save');

    expect(getStoredSystem()).toMatchObject({ host: 'hmi', port: 8443, virtualFolder: 'web' });
  });

  test.each([
    [443, '80'],
    [8443, '8443'],
  ])('selecting http with port %d shows port %s', async (port, expectedText) => {
    await openSystemEditor({ port });

    await pressControl('http');

    expect(screen.getByLabelText('Port')).toHaveDisplayValue(expectedText);
  });

  test('a changed host asks for the password again', async () => {
    await openSystemEditor();

    await fillField('Host', 'plant-b.local');

    expect(screen.getByText('A new address needs the password again.')).toBeOnTheScreen();
  });
});

describe('validation', () => {
  test('Save shows a message at each invalid field', async () => {
    await fillNewSystem();
    await fillField('Name', ' ');
    await fillField('Host', '');
    await fillField('Port', '70000');

    await pressControl('Save');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(screen.getByText('Enter the server’s name or IP address.')).toBeOnTheScreen();
    expect(screen.getByText('Use 1 to 65535.')).toBeOnTheScreen();
  });

  test('the password error disappears when the host is changed back', async () => {
    await openSystemEditor();
    await fillField('Host', 'plant-b.local');
    await pressControl('Save');
    const error = screen.getByText('Enter the password.');

    await fillField('Host', 'plant-a.local');

    expect(error).not.toBeOnTheScreen();
  });
});

describe('plain http', () => {
  test('is not saved if the warning is declined', async () => {
    const { getStoredData } = await fillNewSystem();
    await pressControl('http');

    await pressControl('Save');
    await pressControl('Cancel');

    expect(getStoredData().systems).toEqual([]);
  });

  test('is not tested if the warning is declined', async () => {
    const { services } = await fillNewSystem();
    await pressControl('http');

    await pressControl('Test');
    await pressControl('Cancel');

    expect(services.http.requests).toEqual([]);
  });

  test('a warning accepted for Test also applies to Save', async () => {
    const { getStoredSystem } = await fillNewSystem();
    await pressControl('http');
    await pressControl('Test');
    await pressControl('Use http');

    await pressControl('Save');

    expect(getStoredSystem()).toMatchObject({ scheme: 'http' });
  });

  test('another host needs the warning again', async () => {
    await openSystemEditor({ scheme: 'http' });
    await fillField('Host', 'plant-b.local');

    await pressControl('Test');

    expect(screen.getByText('Connect without encryption?')).toBeOnTheScreen();
  });
});

describe('Save', () => {
  test('a double tap creates one system', async () => {
    const { getStoredData } = await fillNewSystem();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(getStoredData().systems).toHaveLength(1);
  });

  test('the list shows the change', async () => {
    await openSystemEditor();
    await fillField('Name', 'Boiler house');

    await pressControl('Save');

    expect(screen.getByRole('button', { name: 'More actions for Boiler house' })).toBeOnTheScreen();
  });

  test('a failed save is reported and keeps the input', async () => {
    const { services } = await fillNewSystem();
    services.storage.isWriteFailing = true;

    await pressControl('Save');

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Host')).toHaveDisplayValue('plant-a.local');
  });

  test('closing with unsaved changes asks first', async () => {
    await openSystemEditor();
    await pressControl('Auto-login');

    await pressControl('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
