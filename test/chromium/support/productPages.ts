import { CREDENTIAL_FIELDS, LOGIN_FORM } from './fixtureSite';
import { createForm } from './loginPages';

// Pages with the markup and the surrounding text of real web clients.

function createPageWideForm(content) {
  return `<form method="post" action="/session">${content}</form>`;
}

const TABLE_ROWS = `
  <tr><td>User ID:</td><td><input name="username"></td></tr>
  <tr><td>Password:</td><td><input name="password" type="password"></td></tr>`;

/** A widespread tree menu declares this function, which replaces the DOM's Node. */
const TREE_MENU_SCRIPT = '<script>function Node(id, parentId) {}</script>';

export const PRODUCT_LOGIN_PAGES = {
  'a page-wide form with a search field': createPageWideForm(`
    <header><input id="ctl00_txtSearch" placeholder="Search"></header>
    <table>${TABLE_ROWS}<tr><td><a href="javascript:document.forms[0].submit()"><span>Log In</span></a></table>`),
  'a form tag between table rows': `<table><form method="post" action="/session">${TABLE_ROWS}
    <tr><td><input type="submit" value="Login"></td></tr></form></table>`,
  'a form with an image link as the button': createPageWideForm(`${CREDENTIAL_FIELDS}
    <a href="javascript:document.forms[0].submit()"><img alt="Login" src="data:," width="80" height="24"></a>`),
  'a form with a language selector and a remember-me box': createForm(
    `${CREDENTIAL_FIELDS}<select><option>English<option>Deutsch</select><label><input type="checkbox"> Remember me on this device</label>`,
    'Sign in',
  ),
  'a form below a legal notice': `<p>Authorized use only. By logging in, you acknowledge and consent to monitoring of this device.</p>${LOGIN_FORM}`,
  'a form above a German legal notice': `${createForm(CREDENTIAL_FIELDS, 'Anmelden')}
    <p>Mit der Anmeldung bestätigen Sie die <a href="/terms">Nutzungsbedingungen</a>.</p>`,
  'a form with password help': `${LOGIN_FORM}<p>Call the control room to reset your password.</p>`,
  'a button with an icon ligature': createForm(CREDENTIAL_FIELDS, '<i class="material-icons">lock_open</i> Login'),
  'fields that are read-only until focused': LOGIN_FORM.replaceAll(
    '<input',
    '<input readonly onfocus="readOnly = false"',
  ),
  'a page that declares the globals Node and origin': `${TREE_MENU_SCRIPT}<script>var origin = { x: 0, y: 0 };</script>
    ${createForm(`<h1>Login</h1>${CREDENTIAL_FIELDS}`, 'OK')}`,
};

export const PRODUCT_NEVER_FILL_PAGES = {
  'a command confirmation on a page that declares Node':
    TREE_MENU_SCRIPT + createForm(`<h2>Confirm command</h2>${CREDENTIAL_FIELDS}`, 'Log in'),
  'a command confirmation with a legal notice': createForm(
    `<p>Authorized personnel only: log in to start pump P-101.</p>${CREDENTIAL_FIELDS}`,
    'Log in',
  ),
  'a German command with login wording': createForm(
    `<p>Melden Sie sich an, um Pumpe P-101 zu starten.</p>${CREDENTIAL_FIELDS}`,
    'Anmelden',
  ),
  'a French command with login wording': createForm(
    `<p>Identifiez-vous pour démarrer la pompe P-101.</p>${CREDENTIAL_FIELDS}`,
    'Valider',
  ),
  'a Spanish command with login wording': createForm(
    `<p>Inicie sesión para abrir la válvula V-12.</p>${CREDENTIAL_FIELDS}`,
    'Aceptar',
  ),
  'an Italian command with login wording': createForm(
    `<p>Accedi per avviare la pompa P-101.</p>${CREDENTIAL_FIELDS}`,
    'Accedi',
  ),
  'a batch signature with login wording': createForm(`<p>Log in to sign batch 4711.</p>${CREDENTIAL_FIELDS}`, 'OK'),
  'French user administration': createForm(
    `<h1>Gestion des utilisateurs</h1><h2>Identifiants de connexion</h2>${CREDENTIAL_FIELDS}`,
    'Valider',
  ),
  'Italian user administration': createForm(
    `<h1>Gestione utenti</h1><h2>Dati di accesso</h2>${CREDENTIAL_FIELDS}`,
    'OK',
  ),
  'a recipe name above a navigation bar with a Login button': createPageWideForm(`
    <h1>Mixer 3</h1><label>Recipe name <input></label><footer><input type="submit" value="Login"></footer>`),
};

/** The app may offer its button for these forms, but never fills them by itself. */
export const AMBIGUOUS_PAGES = {
  'a French drive connection': createForm(`<h2>Connexion au variateur</h2>${CREDENTIAL_FIELDS}`, 'Valider'),
  'an Italian inverter credential form': createForm(
    `<h2>Credenziali di accesso inverter</h2>${CREDENTIAL_FIELDS}`,
    'OK',
  ),
  'a supervisor check below the time of the last login': createPageWideForm(`
    <p>Last login: 06:02</p><h2>Interlock bypass</h2><table>${TABLE_ROWS}</table><input type="submit" value="OK">`),
};
