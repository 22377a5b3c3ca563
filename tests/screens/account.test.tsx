import { screen, waitFor } from '@testing-library/react-native';
import { listSentBodies, mockApi } from '../support/mockApi';
import { USER } from '../support/records';
import { createServices, enterText, openTab, pressControls, renderApp } from '../support/renderApp';

const PICKED_PHOTO = {
  uri: 'file:///picked.jpg',
  width: 800,
  height: 600,
  mimeType: 'image/jpeg',
  sizeBytes: 1000,
};

async function renderWithUnsentPhoto() {
  mockApi.onPost('/photos').networkError();
  const services = renderApp();
  services.photoSource.pickPhotos.mockResolvedValue([PICKED_PHOTO]);
  await pressControls(/^Herb bed/, 'Add photo', 'Choose from library');
  await screen.findByLabelText(/^Photo from/);
  await pressControls('Back');
  await openTab('Settings');
  return services;
}

it('keeps the session token in the secure store', async () => {
  mockApi.onPost('/auth/session').reply(201, { token: 'new-token', user: USER });
  const { secureStore } = renderApp(createServices({ isSignedIn: false }));

  await pressControls('Sign in');
  await screen.findByText('Herb bed');

  expect(await secureStore.getItem('session')).toContain('new-token');
});

it('does not send a code to a malformed address', async () => {
  mockApi.onPost('/auth/session').reply(401, { code: 'credentials_required' });
  renderApp(createServices({ isSignedIn: false }));
  await pressControls('Sign in');

  await enterText('Email address', 'gardener@');
  await pressControls('Send code');

  expect(await screen.findByText(/^Enter an email address/)).toBeOnTheScreen();
  expect(listSentBodies('post', '/auth/codes')).toEqual([]);
});

it("reports the phone's time zone when it differs from the account's", async () => {
  mockApi.onGet('/me').reply(200, { ...USER, timeZone: 'Pacific/Chatham' });
  mockApi.onPatch('/me').reply(200, USER);

  renderApp();

  await waitFor(() =>
    expect(listSentBodies('patch', '/me')).toEqual([{ timeZone: USER.timeZone }]),
  );
});

it("shows the account when the server refuses the phone's time zone", async () => {
  mockApi.onGet('/me').reply(200, { ...USER, timeZone: 'Pacific/Chatham' });
  mockApi.onPatch('/me').reply(400, { code: 'validation_failed' });
  renderApp();

  await openTab('Settings');

  expect(await screen.findByText('gardener@example.com')).toBeOnTheScreen();
});

it('returns to Sign-in after a 401', async () => {
  mockApi.onGet('/zones').reply(401, { code: 'invalid_session' });

  renderApp();

  expect(await screen.findByLabelText('Sign in')).toBeOnTheScreen();
});

it('warns about unsent photos before signing out', async () => {
  const { system } = await renderWithUnsentPhoto();

  await pressControls('Sign out');
  await screen.findByLabelText('Sign in');

  expect(system.confirmAction.mock.calls[0][0].message).toContain('1 photo still to upload');
});

it('keeps only the unsent photo after signing out', async () => {
  const { documentStore } = await renderWithUnsentPhoto();

  await pressControls('Sign out');
  await screen.findByLabelText('Sign in');

  expect([...documentStore.textByPath.values()]).toEqual(['file:///picked.jpg']);
});

it('removes all local data with the account', async () => {
  mockApi.onDelete('/me').reply(204);
  const { documentStore, keyValueStore, secureStore } = await renderWithUnsentPhoto();

  await pressControls('Delete account');
  await screen.findByLabelText('Sign in');

  expect([
    ...documentStore.textByPath,
    ...keyValueStore.valueByKey,
    ...secureStore.valueByKey,
  ]).toEqual([]);
});

it('keeps unsent photos when the account cannot be deleted', async () => {
  mockApi.onDelete('/me').networkError();
  const { documentStore } = await renderWithUnsentPhoto();

  await pressControls('Delete account');
  await screen.findByText(/Can't reach Yardlapse/);

  expect([...documentStore.textByPath.values()]).toContain('file:///picked.jpg');
});

it.each(['{"clientState":', '[]', '{"timestamp":1,"buster":"1","clientState":{"queries":[null]}}'])(
  'starts with the corrupt cache %s',
  async (text) => {
    const services = createServices();
    await services.documentStore.writeText('server-data/user-1/queries.json', text);

    renderApp(services);

    expect(await screen.findByText('Herb bed')).toBeOnTheScreen();
  },
);
