import { parseAuthenticationSchemes } from '@/scada/authenticationSchemes';

test.each([
  [null, []],
  ['BASIC realm="HMI", charset="UTF-8"', ['basic']],
  ['Negotiate, NTLM, Basic realm=HMI', ['negotiate', 'ntlm', 'basic']],
  ['Digest realm="Line \\"1\\", Basic area", qop = "auth,auth-int"', ['digest']],
])('the header %p has the schemes %j', (header, expected) => {
  expect(parseAuthenticationSchemes(header)).toEqual(expected);
});
