import { screen } from '@testing-library/react-native';

import { sortRecords } from '@/store/sortOrder';

import { createBookmark, createGroup, createSystem } from '../../../dev/fixtures/records';
import { fillField, pressControl } from '../../utils/interactions';
import { renderApp } from '../../utils/renderApp';
import { dragRow, stubScrollViewTag } from '../../utils/sortableList';

const groupedData = {
  groups: [createGroup({ id: 'service', name: 'Service' }), createGroup({ name: 'KPIs', sortIndex: 1 })],
  bookmarks: [createBookmark({ groupId: 'service' }), createBookmark({ groupId: 'service' })],
};

async function openGroups(data = groupedData) {
  const app = await renderApp({ data: { systems: [createSystem()], ...data } });
  await pressControl('Manage groups');
  return { ...app, getGroupNames: () => sortRecords(app.getStoredData().groups).map(({ name }) => name) };
}

async function addGroup(name) {
  await pressControl('Add group');
  await fillField('Name', name);
  await pressControl('Create');
}

beforeAll(stubScrollViewTag);

test('one press adds the suggested groups', async () => {
  const { getGroupNames } = await openGroups({});

  await pressControl('Add these groups');

  expect(getGroupNames()).toEqual(['Service', 'KPIs', 'Status displays']);
});

test('a new group is appended with its trimmed name', async () => {
  const { getGroupNames } = await openGroups();

  await addGroup(' Utilities ');

  expect(getGroupNames()).toEqual(['Service', 'KPIs', 'Utilities']);
});

test('a name that differs from another only in letter case is rejected', async () => {
  await openGroups();

  await addGroup('kpis');

  expect(screen.getByText('There is already a group with this name.')).toBeOnTheScreen();
});

test('a failed save keeps the typed name', async () => {
  const { services } = await openGroups();
  services.storage.isWriteFailing = true;

  await addGroup('Utilities');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Utilities');
});

test('a group can be renamed to another letter case of its name', async () => {
  const { getGroupNames } = await openGroups();

  await pressControl('Service');
  await pressControl('Rename');
  await fillField('Name', 'SERVICE');
  await pressControl('Save');

  expect(getGroupNames()).toEqual(['SERVICE', 'KPIs']);
});

test.each([
  ['Move up', 'KPIs'],
  ['Move down', 'Service'],
])('%s on %s swaps the groups', async (actionLabel, groupName) => {
  const { getGroupNames } = await openGroups();

  await pressControl(groupName);
  await pressControl(actionLabel);

  expect(getGroupNames()).toEqual(['KPIs', 'Service']);
});

test('dragging a group saves the new order', async () => {
  const { getGroupNames } = await openGroups();

  await dragRow(1, 0);

  expect(getGroupNames()).toEqual(['KPIs', 'Service']);
});

test('the delete confirmation states the bookmark count', async () => {
  await openGroups();

  await pressControl('Service');
  await pressControl('Delete');

  expect(screen.getByText('Its 2 bookmarks move to “Ungrouped”.')).toBeOnTheScreen();
});

test('Home lists the bookmarks of a deleted group under Ungrouped', async () => {
  await openGroups();

  await pressControl('Service');
  await pressControl('Delete');
  await pressControl('Delete');
  await pressControl('Back');

  expect(screen.getByRole('button', { name: 'Ungrouped, 2 bookmarks' })).toBeOnTheScreen();
});
