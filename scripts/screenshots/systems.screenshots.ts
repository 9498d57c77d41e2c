import type { HttpResult } from '@/services/HttpClient';
import type { System } from '@/store/schemas/system';

import { createSystem } from '../../dev/fixtures/records';
import { test } from './screenshotTest';

const BASIC_CHALLENGE = createResponse(401, 'Basic realm="HMI"');

/** The results of the anonymous request and, if there is one, of the authenticated request. */
const TEST_SCENARIOS: Record<string, [HttpResult, HttpResult?]> = {
  'login-accepted': [BASIC_CHALLENGE, createResponse(200)],
  timeout: [{ type: 'failure', reason: 'timeout' }],
  network: [{ type: 'failure', reason: 'network' }],
  certificate: [{ type: 'failure', reason: 'certificate' }],
  'not-found': [createResponse(404)],
  'server-error': [createResponse(503)],
  forbidden: [createResponse(403)],
  'login-unsupported': [createResponse(401, 'NTLM')],
  'login-rejected': [BASIC_CHALLENGE],
};

function createResponse(httpStatus: number, authenticateHeader: string | null = null): HttpResult {
  return { type: 'response', httpStatus, authenticateHeader };
}

function createStatus(status: System['status'], ageMinutes: number): Partial<System> {
  return { status, statusUpdatedAt: new Date(Date.now() - ageMinutes * 60_000).toISOString() };
}

function createSystems(): System[] {
  return [
    createSystem(createStatus('reachable', 0)),
    createSystem({
      id: 'water-works',
      name: 'Water Works',
      host: 'ww-hmi.local',
      port: 8443,
      virtualFolder: '',
      loginState: 'rejected',
      ...createStatus('auth_failed', 5),
    }),
    createSystem({
      id: 'cold-store',
      name: 'Cold Store',
      host: 'coldstore.local',
      ...createStatus('unreachable', 200),
    }),
    createSystem({ id: 'silo', name: 'Silo', scheme: 'http', host: '10.0.4.20', port: 1881, secretRef: null }),
    createSystem({
      id: 'long-name',
      name: 'Wastewater treatment plant north, biological stage and sludge dewatering, line 2',
      host: 'scada-redundant-02.wastewater-north.operations.example.com',
      ...createStatus('reachable', 3000),
    }),
    ...Array.from({ length: 10 }, (_, index) =>
      createSystem({ id: `line-${index}`, name: `Line ${index + 1}`, host: `line-${index + 1}.local` }),
    ),
  ];
}

test('list and editor', { tag: '@main' }, async ({ preview, t, captureScreenshot }) => {
  await preview.openApp(() => ({ systems: createSystems() }));
  await preview.pressControl(t('tabs.systems'));
  await captureScreenshot('systems-list');

  await preview.pressControl(t('common.moreActions', { name: 'Plant A' }));
  await captureScreenshot('systems-actions');
  await preview.pressControl(t('common.delete'));
  await captureScreenshot('systems-delete');
  await preview.pressControl(t('common.cancel'));

  await preview.pressControl('Plant A');
  await captureScreenshot('systems-editor-edit');
  await preview.pressControl(t('systems.editor.test'));
  await preview.waitForText(t('systems.test.login_unchecked.message'));
  await captureScreenshot('systems-editor-tested');
  await preview.pressControl(t('common.close'));

  await preview.pressControl('Water Works');
  await captureScreenshot('systems-editor-password-rejected');
  await preview.pressControl(t('common.close'));

  await preview.pressControl(t('systems.add'));
  await captureScreenshot('systems-editor-new');
  await preview.fillField(t('systems.editor.host'), '010.0.4.20');
  await preview.fillField(t('systems.editor.port'), '70000');
  await preview.pressControl(t('common.save'));
  await captureScreenshot('systems-editor-errors');

  await preview.fillField(t('common.name'), 'Packaging');
  await preview.fillField(t('systems.editor.host'), 'http://packaging.local:1881/hmi/');
  await preview.pressControl(t('common.save'));
  await captureScreenshot('systems-editor-http-warning');
  await preview.pressControl(t('systems.httpWarning.confirm'));
  await preview.waitForText(t('systems.test.network.message'));
  await captureScreenshot('systems-list-after-save');
});

test('test results', async ({ page, preview, t, captureScreenshot }) => {
  await preview.openApp();
  await preview.pressControl(t('tabs.systems'));
  await preview.pressControl('Plant A');

  for (const [name, results] of Object.entries(TEST_SCENARIOS)) {
    await page.evaluate(([anonymousResult, authenticatedResult = anonymousResult]) => {
      fakes.http.handleRequest = ({ authorization }) => (authorization ? authenticatedResult : anonymousResult);
    }, results);
    await preview.pressControl(t('systems.editor.test'));
    await captureScreenshot(`systems-editor-test-${name}`);
  }

  await preview.fillField(t('systems.editor.host'), 'plant-b.local');
  await preview.pressControl(t('common.save'));
  await captureScreenshot('systems-editor-address-changed');

  await preview.fillField(t('systems.editor.host'), 'plant-a.local');
  await page.evaluate(() => fakes.secureStore.deleteSecret('password.plant-a'));
  await preview.pressControl(t('systems.editor.test'));
  await captureScreenshot('systems-editor-password-unreadable');
  await preview.pressControl(t('common.close'));

  await page.evaluate(() => {
    fakes.http.handleRequest = () => new Promise(() => {});
  });
  await preview.pressControl(t('common.moreActions', { name: 'Water Works' }));
  await preview.pressControl(t('systems.actions.test'));
  await captureScreenshot('systems-testing');
});

test('empty list', async ({ preview, t, captureScreenshot }) => {
  await preview.openFreshInstall();
  await preview.pressControl(t('tabs.systems'));
  await captureScreenshot('systems-empty');
});
