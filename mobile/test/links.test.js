import { inviteIn, readLink, readServerAddress } from '../src/utils/links';

const CODE = '0123456789abcdef0123456789abcdef';
const SERVER = 'https://family.example.com';

test.each([
  `${SERVER}/app/join/${CODE}`,
  `Join Home on Family Carpool: ${SERVER}/app/join/${CODE}.`,
  `See https://other.example (or ${SERVER}/app/join/${CODE}), thanks!`,
  `<HTTPS://Family.Example.com:443/app/join/${CODE}/?from=chat>`,
  `family.example.com/app/join/${CODE}\n`,
  `familycarpool://join/${CODE}?server=${encodeURIComponent(SERVER)}`,
])('an invite and its server are read from %j', (text) => {
  expect(inviteIn(text)).toEqual({ code: CODE, server: SERVER });
});

test('a setup link and a bare code may end in a full stop', () => {
  expect(readLink(`${SERVER}/app/link/${CODE}.`)).toEqual({
    kind: 'link',
    code: CODE,
    server: SERVER,
  });
  expect(inviteIn(` ${CODE}. `)).toEqual({ code: CODE });
});

test.each([
  [' Family.Example.com/ ', SERVER],
  ['family.example.com:8443/app/map', `${SERVER}:8443`],
  ['http://[::1]:4000', 'http://[::1]:4000'],
  ['https://family.example.com@other.example', null],
  ['https://other.example\\.family.example.com', null],
  ['https://f\u0430mily.example.com', null],
  ['ftp://family.example.com', null],
  ['', null],
])('the address %j is read as %j', (typed, address) => {
  expect(readServerAddress(typed)).toBe(address);
});
