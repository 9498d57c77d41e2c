import { CREDENTIAL_FIELDS, LOGIN_FORM } from './fixtureSite';

export function createForm(fields, buttonLabel, attributes = 'action="/session"') {
  return `<form method="post" ${attributes}>${fields}<button>${buttonLabel}</button></form>`;
}

/** Controls that post to the server whenever they are written to or clicked. */
const PLANT_CONTROLS = `
  <section oninput="sendCommand()" onclick="sendCommand()">
    <label>Flow <input value="12"></label><input><button>ON</button><button>OK</button>
  </section>
  <script>const sendCommand = () => fetch('/command', { method: 'POST', body: new URLSearchParams({ command: 'plant' }) });</script>`;

/** Keeps the values in a model that only input events update, as a framework does. */
const CLIENT_SCRIPT = `<script>
  const model = {};
  async function logIn(onRefusal = () => {}) {
    const response = await fetch('/api/session', { method: 'POST', body: new URLSearchParams(model) });
    if (response.ok) location.replace('/scada/screens/boiler');
    else onRefusal();
  }
</script>`;

const MODEL_FIELDS =
  '<input oninput="model.username = this.value"><input type="password" oninput="model.password = this.value">';

export const DIALOG_LOGIN = `${CLIENT_SCRIPT}${PLANT_CONTROLS}
  <div role="dialog" oninput="setTimeout(() => (ok.disabled = false), 60)">
    <h2>Sign in</h2>${MODEL_FIELDS}
    <button onclick="sendCommand()">CANCEL</button><button id="ok" disabled onclick="logIn()">OK</button>
  </div>`;

export const LOGIN_PAGES = {
  'a server form': LOGIN_FORM,
  'a form that is rendered late': `<script>setTimeout(() => (document.body.innerHTML = '${LOGIN_FORM}'), 1200)</script>`,
  'a dialog above plant controls': DIALOG_LOGIN,
  'fields without a form and a div as the button': `${CLIENT_SCRIPT}
    <div><h1>Welcome</h1>${MODEL_FIELDS}<div class="btn" onclick="logIn()">Log in</div></div>`,
  'a button outside the form': `${CLIENT_SCRIPT}<div><form>${MODEL_FIELDS}</form><button onclick="logIn()">Login</button></div>`,
  'a form in a shadow root': `<div><template shadowrootmode="open">${LOGIN_FORM}</template></div>`,
  'a form in a same-origin frame': `<iframe srcdoc='${LOGIN_FORM.replace('<form', '<form target="_top"')}'></iframe>`,
  'a user select': createForm(
    '<select name="username"><option>admin<option>operator1</select><input name="password" type="password">',
    'Login',
  ),
  'other buttons before the submit button': createForm(
    `${CREDENTIAL_FIELDS}<button formaction="/reveal" aria-label="Show password">👁</button>
     <button formaction="/reset">Forgot password?</button><a href="/change">Change password</a>`,
    'Sign in',
  ),
  'a form beside plant controls': `${PLANT_CONTROLS}${LOGIN_FORM}`,
  'a username step in the same document': `${CLIENT_SCRIPT}
    <main><h1>Log in to continue</h1><div id="step">
      <input name="username" oninput="model.username = this.value">
      <div class="submit-button" onclick="step.replaceChildren(next.content)">Continue</div>
    </div></main>
    <template id="next">
      <input type="password" oninput="model.password = this.value"><div class="submit-button" onclick="logIn()">Continue</div>
    </template>`,
  'German wording': createForm(CREDENTIAL_FIELDS, 'Anmelden'),
  'French wording': createForm(CREDENTIAL_FIELDS, 'Se connecter'),
  'Spanish wording': createForm(`<h1>Iniciar sesión</h1>${CREDENTIAL_FIELDS}`, 'Aceptar'),
  'Italian wording': createForm(CREDENTIAL_FIELDS, 'Accedi'),
  'autocomplete attributes and other wording': createForm(
    '<input name="username" autocomplete="username"><input name="password" type="password" autocomplete="current-password">',
    'ログイン',
  ),
};

const PASSWORD_FIELD = '<input name="password" type="password">';
const AUTOCOMPLETE_FIELDS = '<input autocomplete="username"><input type="password" autocomplete="current-password">';

export const NEVER_FILL_PAGES = {
  'a command confirmation': createForm(`<h2>Start pump P-101</h2>${CREDENTIAL_FIELDS}`, 'Execute'),
  'a command confirmation with login wording': createForm(
    `<p>Log in to open valve V-12</p>${CREDENTIAL_FIELDS}`,
    'Log in',
  ),
  'a German command confirmation': createForm(`<h2>Schaltbefehl</h2>${CREDENTIAL_FIELDS}`, 'Anmelden'),
  'a password field with an OK button': createForm(PASSWORD_FIELD, 'OK'),
  'a password field after a setpoint': `<label>Speed <input></label>${PASSWORD_FIELD}<button>OK</button><a href="/entry">Login</a>`,
  'an electronic signature': createForm(`<h2>Electronic signature</h2>${AUTOCOMPLETE_FIELDS}`, 'OK'),
  'a form with a Sign button': createForm(AUTOCOMPLETE_FIELDS, 'Sign'),
  'a change-password form': createForm(`<h2>Login</h2>${CREDENTIAL_FIELDS}${PASSWORD_FIELD}${PASSWORD_FIELD}`, 'OK'),
  'a form for a new password': createForm(
    '<h2>Login</h2><input name="user"><input type="password" autocomplete="new-password">',
    'OK',
  ),
  'user administration': createForm(`<h2>Add user</h2><label>Login <input></label>${PASSWORD_FIELD}`, 'OK'),
  'a form with a Save button': createForm(`<h2>Login</h2>${CREDENTIAL_FIELDS}`, 'Save'),
  'a device credential form': `<h3>PLC credentials</h3>${createForm(AUTOCOMPLETE_FIELDS, 'Submit')}`,
  'a filter by user': createForm('<h1>Login history</h1><label>User <input></label>', 'OK'),
  'an operator name before a Login link': '<label>Operator <input></label><a href="/entry">Login</a>',
};

export const CONFIRMATION_PAGES = {
  'a form without login wording': createForm(CREDENTIAL_FIELDS, 'OK'),
  'a form in another language': createForm(CREDENTIAL_FIELDS, 'Zaloguj'),
  'a login that names a device': createForm(`<h1>PLC web server</h1>${CREDENTIAL_FIELDS}`, 'Log in'),
};
