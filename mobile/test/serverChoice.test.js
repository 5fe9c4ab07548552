/** @jest-environment ./test/support/withTwoBackends.mjs */
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { moveToServer } from '../src/api/credentials';
import { currentServer } from '../src/api/serverAddress';
import { readStored } from '../src/api/storage';
import { openApp } from './support/app';

const { url: builtIn, dana, other } = global.stage;
const INVITE_PATH = `join/${other.invite.code}?server=${encodeURIComponent(other.url)}`;

// A handler may wait for an answer to its own question, so its result is not awaited.
const press = async (name) => void fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

async function enterServer(text) {
  await openApp({ path: '' });
  await press(/^Server: /);
  await type('Address or invite link', text);
  await press('Continue');
}

beforeEach(async () => {
  await moveToServer(builtIn);
  other.calls.length = 0;
});

test('an invite from another server shows its host, and calls it only after a yes', async () => {
  await openApp({ path: INVITE_PATH });
  await press('Continue');
  await screen.findByText(`Use ${other.url}?`);
  await press('Cancel');
  expect([currentServer(), other.calls.length]).toEqual([builtIn, 0]);

  await press('Continue');
  await press('Use this server');
  await screen.findByText('Join Next door');
  expect(await readStored('pref:server')).toBe(other.url);
});

test('a link never moves a signed-in phone', async () => {
  await openApp({ as: dana, path: INVITE_PATH });
  await screen.findByText(/Sign out first to use it/);
  expect(await moveToServer(other.url)).toBe(false);
  expect([currentServer(), other.calls.length]).toEqual([builtIn, 0]);
});

test('an address typed on Welcome gets the sign-in and the socket', async () => {
  await enterServer(other.url);
  await press('Use this server');
  await screen.findByText(`Server: ${other.url}`);
  await press('Sign in');
  await type('Email', other.email);
  await type('Password', other.password);
  await press('Sign in');
  await screen.findByText('Next door');
  await waitFor(() => expect(other.countSockets()).toBe(1));
});

test('a release build refuses an address that is not HTTPS', async () => {
  const release = jest.replaceProperty(global, '__DEV__', false);
  try {
    await enterServer(other.invite.url);
    await screen.findByText(/only to addresses that start with https/);
  } finally {
    release.restore();
  }
  expect([currentServer(), other.calls.length]).toEqual([builtIn, 0]);
});
