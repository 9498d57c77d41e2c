// Each list holds regular expressions for English, German, French, Spanish and Italian, one language a line.
// They are matched against the output of normalizeText.

/** Lower case, without accents, and with one space between words. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** Also splits camel case: "txtUserName" gives "txt user name". */
export function normalizeIdentifier(identifier: string): string {
  return normalizeText(identifier.replace(/([a-z])([A-Z])/g, '$1 $2'));
}

export function removeWording(text: string, wording: RegExp): string {
  return text.replace(new RegExp(wording, 'g'), ' ');
}

function createWordPattern(...alternatives: string[]): RegExp {
  return new RegExp(`\\b(${alternatives.join('|')})\\b`);
}

export const LOGIN_WORDING = createWordPattern(
  '(log|sign) ?(in|on)(?! (name|id|history|attempts))',
  'anmelden|anmeldung|einloggen|melden sie sich',
  'connexion|se connecter|connectez vous|s identifier|identifiez vous|ouvrir une session',
  'inici(ar|a|e|o de) sesion|acceder|entrar|ingresar',
  'accedi|accesso|entra',
);

/** Login wording that does not name the form. "Connexion" and "accesso" also mean connection and access. */
export const UNRELATED_LOGIN_WORDING = createWordPattern(
  'last (log|sign) ?(in|on)',
  'letzte anmeldung|letzter login',
  '(derniere|de) connexion|connexion (a|au|aux)',
  'ultimo inicio de sesion',
  '(ultimo|di) accesso',
);

export const LOGIN_ADDRESS = createWordPattern('(pre)?(log|sign) ?(in|on)|anmeld(en|ung)|j security check');

/** The whole label of a submit control that does not say what it does. */
export const NEUTRAL_LABEL =
  /^(ok|go|submit|enter|continue|next|weiter|absenden|suivant|continuer|valider|siguiente|continuar|aceptar|avanti|continua)$/;

/** A control that is never the submit control. */
export const SECONDARY_LABEL = createWordPattern(
  'cancel|close$|back|clear|reset|forgot\\w*|help|register|sign up|guest|sso|with|show|hide|visibility',
  'abbrechen|zuruck\\w*|vergessen|hilfe|registrieren|gast|mit|anzeigen',
  'annuler|retour|oublie|aide|invite|avec|afficher',
  'cancelar|volver|olvid\\w+|ayuda|invitado|con|mostrar',
  'annulla|indietro|dimenticat\\w|aiuto|ospite|mostra',
);

/** A submit control that does something other than logging in. */
export const ACTION_LABEL = createWordPattern(
  'confirm|sign(?! (in|on))|approve|release|authori[sz]e|acknowledge|execute|run|start|stop|open|close|set|write|send',
  'apply|save|update|change|add|create|delete|connect|test|search|filter|done',
  'bestatigen|signieren|unterschreiben|freigeben|quittieren|ausfuhren|starten|stoppen|offnen|schreiben|senden',
  'ubernehmen|speichern|andern|hinzufugen|anlegen|loschen|verbinden|suchen',
  'confirmer|signer|approuver|executer|demarrer|arreter|envoyer|appliquer|enregistrer|modifier|ajouter|creer',
  'confirmar|firmar|aprobar|ejecutar|arrancar|parar|detener|aplicar|guardar|cambiar|anadir|agregar|crear|conectar',
  'conferma|firma|approva|esegui|avvia|arresta|applica|salva|modifica|aggiungi|crea|connetti',
);

/** Text of a command confirmation, an electronic signature, a password change or user administration. */
export const OTHER_PURPOSE_WORDING = createWordPattern(
  'confirm\\w*|e?signature|sign off|approv(e|al)|acknowledge|authori[sz]e|release batch|batch release|override',
  'commands?(?! cent(er|re))|set ?point|re ?authenticat\\w+|re ?enter|(new|old|change|reset)( your)? password',
  '(add|new|create|edit|delete)( a| an)? (user|account|operator)|user (management|administration)',
  'to (start|stop|open|close|switch|write|change|reset)(?! (your|a|the) session)|to sign(?! (in|on|up))',
  '\\w*bestatig\\w+|\\w*unterschrift|signatur|\\w*freigabe|freigeben|quittier\\w+|\\w*befehl\\w*|sollwert\\w*',
  '(neues|altes) (passwort|kennwort)|(passwort|kennwort) andern|neuer benutzer|benutzerverwaltung',
  'benutzer (anlegen|bearbeiten|hinzufugen)|zu (starten|stoppen|offnen|schließen|schalten|signieren)',
  'commande|consigne|approbation|(nouveau|ancien|changer le) mot de passe|(nouvel|ajouter un|modifier l) utilisateur',
  'gestion des utilisateurs|pour (demarrer|arreter|ouvrir|fermer|signer)(?! \\w+ session)',
  'firma (electronica|digital)|comando|consigna|aprobacion|(nueva|cambiar) contrasena|(nuevo|crear|editar) usuario',
  '(gestion|administracion) de usuarios|para (arrancar|parar|detener|abrir|cerrar|firmar)(?!( \\w+)? sesion)',
  'conferma\\w*|firma (elettronica|digitale)|approvazione|(nuova|cambia) password|(nuovo|crea|modifica) utente',
  'gestione( degli)? utenti|per (avviare|arrestare|fermare|aprire|chiudere|firmare)(?! \\w+ sessione)',
);

/** Text of a form for the credentials of a device or a service. A controller's own login page can contain it too. */
export const DEVICE_WORDING = createWordPattern(
  'plc|rtu|device|controller|drive|camera|router|gateway|modem|opc|modbus|mqtt|broker|database|smtp|ftp|vpn|proxy',
  'wi ?fi|connection|settings|configuration',
  'sps|gerat\\w*|steuerung|kamera|datenbank|wlan|verbindung\\w*|einstellungen|konfiguration',
  'automate|appareil|equipement|base de donnees|parametres',
  'automata|dispositivo|equipo|camara|base de datos|configuracion|ajustes',
  'telecamera|connessione|impostazioni|configurazione',
);

/** Phrases of legal notices, password help and remember-me boxes that contain words of the two lists above. */
export const LOGIN_NOTE_WORDING = createWordPattern(
  'you (acknowledge|confirm)|(re ?enter|reset|change) your (password|credentials|user ?name)|(on|of) this device',
  'anmeldung bestatigen sie|sitzung zu starten|auf diesem gerat',
  'vous confirmez|sur cet appareil',
  'usted confirma|en este (dispositivo|equipo)',
  'su questo dispositivo',
);

export const USERNAME_WORDING = createWordPattern(
  'user\\w*|usr|uid|uname|login\\w*|account|e ?mail',
  'benutzer\\w*|nutzer\\w*|anmeldename|kennung|konto',
  'utilisateur|identifiant|courriel',
  'usuario|correo',
  'utente',
);

/** Names the username beside a password field, but also fields of a process screen. */
export const NAME_WORDING = createWordPattern('name|operator', 'bediener', 'operateur', 'operador', 'operatore');

export const SEARCH_WORDING = createWordPattern('search', 'suchen?', 'rechercher?', 'buscar', 'cerca');

export const ONE_TIME_CODE_WORDING = createWordPattern('t?otp|2fa|mfa|token|\\w*code|codigo|codice');

const CREDENTIAL_WORDS = [
  'password|credentials|user ?name|(log|sign) ?(in|on)|authentication',
  'passwort|kennwort|anmeldung|anmeldedaten|zugangsdaten',
  'mot de passe|identifiants?|authentification',
  'contrasena|credenciales|inicio de sesion',
  'credenziali|accesso|autenticazione',
].join('|');

const FAILURE_WORDS = [
  'invalid|wrong|incorrect\\w*|failed|bad',
  'falsch\\w*|ungultig\\w*|fehlgeschlagen',
  'invalides?|echec|echoue\\w*|errone\\w*',
  'invalid[ao]s?|no valid[ao]s?|fallid[ao]',
  'errat[aeio]|non valid[aeio]|fallit[ao]|non riuscit[ao]',
].join('|');

export const LOGIN_FAILURE_WORDING = createWordPattern(
  `(${CREDENTIAL_WORDS})( \\w+){0,2} (${FAILURE_WORDS})`,
  `(${FAILURE_WORDS})( \\w+){0,2} (${CREDENTIAL_WORDS})`,
  'access denied|(attempts?|tries) (left|remaining)|remaining attempts',
  'zugriff verweigert|noch \\w+ versuche?|verbleibende versuche',
  'acces refuse|tentatives? restantes?',
  'acceso denegado|intentos? restantes?',
  'accesso negato|tentativ[io] rimast[io]',
);
