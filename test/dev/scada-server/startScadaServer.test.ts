import { OPERATOR_ACCOUNT } from '../../../dev/fixtures/accounts';
import { type ScadaServer, startScadaServer } from '../../../dev/scada-server/startScadaServer';

const WRONG_ACCOUNT = { username: 'operator1', password: 'pä:ß"\\#</script>€%41' };

let server: ScadaServer;

beforeEach(async () => {
  server = await startScadaServer();
});

afterEach(() => server.close());

function sendGet(path, headers = {}) {
  return fetch(`${server.origin}${path}`, { headers, redirect: 'manual' });
}

function sendBasicGet(path, { username, password } = OPERATOR_ACCOUNT) {
  return sendGet(path, { Authorization: `Basic ${Buffer.from(`${username}:${password}`).toString('base64')}` });
}

function postLogin(path, account = OPERATOR_ACCOUNT) {
  return fetch(`${server.origin}${path}`, { method: 'POST', body: new URLSearchParams(account), redirect: 'manual' });
}

async function getSessionHeaders() {
  const response = await postLogin('/scada/login');
  return { Cookie: response.headers.get('Set-Cookie')?.split(';')[0] };
}

describe('form login', () => {
  test.each(['/scada', '/hmi'])('an anonymous GET of %s redirects to its login page', async (path) => {
    const response = await sendGet(path);

    expect(response.headers.get('Location')).toBe(`${path}/login?returnPath=%2F`);
  });

  test('a login returns to the deep link', async () => {
    const redirect = await sendGet('/scada/screens/boiler?unit=1');

    const response = await postLogin(redirect.headers.get('Location'));

    expect(response.headers.get('Location')).toBe('/scada/screens/boiler?unit=1');
  });

  test('a login ignores a returnPath that is a full URL', async () => {
    const response = await postLogin('/scada/login?returnPath=https://other.test/');

    expect(response.headers.get('Location')).toBe('/scada/');
  });

  test('a session opens the overview', async () => {
    const response = await sendGet('/scada', await getSessionHeaders());

    expect(await response.text()).toContain('<h1>Overview</h1>');
  });

  test('a session is not valid in another virtual folder', async () => {
    const response = await sendGet('/hmi', await getSessionHeaders());

    expect(response.status).toBe(302);
  });

  test('each accepted login adds a session', async () => {
    await postLogin('/scada/login');
    await postLogin('/scada/login', WRONG_ACCOUNT);
    await postLogin('/hmi/login');

    expect(server.getSessionCount()).toBe(2);
  });

  test('expireSessions makes a screen require a login again', async () => {
    const headers = await getSessionHeaders();

    server.expireSessions();

    expect((await sendGet('/scada/kpi/shift', headers)).status).toBe(302);
  });

  test('a wrong password is recorded unchanged', async () => {
    await postLogin('/scada/login', WRONG_ACCOUNT);

    expect(server.loginSubmissions).toEqual([{ ...WRONG_ACCOUNT, isAccepted: false }]);
  });
});

describe('Basic authentication', () => {
  test('a wrong password gets a challenge', async () => {
    const response = await sendBasicGet('/basic', WRONG_ACCOUNT);

    expect(response.headers.get('WWW-Authenticate')).toBe('Basic realm="SCADA", charset="UTF-8"');
  });

  test('credentials are decoded as UTF-8', async () => {
    await sendBasicGet('/basic', WRONG_ACCOUNT);

    expect(server.loginSubmissions).toEqual([{ ...WRONG_ACCOUNT, isAccepted: false }]);
  });
});

test.each([
  ['screens/boiler', 'Boiler 2'],
  ['screens/boiler?unit=1', 'Boiler 1'],
  ['screens/filler', 'Filling line 1'],
  ['pumps/intake', 'Intake pumps'],
  ['pumps/intake?unit=1', 'P-101 maintenance'],
  ['kpi/shift', 'Shift output'],
  ['kpi/energy', 'Energy per batch'],
])('%s is the screen %s', async (path, expectedTitle) => {
  const response = await sendBasicGet(`/basic/${path}`);

  expect(await response.text()).toContain(`<h1>${expectedTitle}</h1>`);
});

describe.each(['/', '/scada/', '/hmi/', '/basic/'])('under %s', (prefix) => {
  test.each([
    ['status/401', 401],
    ['status/403', 403],
    ['status/500', 500],
    ['delay/1', 200],
    ['delay/text', 404],
    ['missing', 404],
  ])('an anonymous GET of %s returns %i', async (path, expectedStatus) => {
    expect((await sendGet(`${prefix}${path}`)).status).toBe(expectedStatus);
  });
});

test('a page outside the preview does not load the bridge', async () => {
  const response = await sendGet('/scada/login');

  expect(await response.text()).not.toContain('bridge.js');
});
