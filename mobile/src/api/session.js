import { api } from './client';

export function signUp(input) {
  return api.post('/auth/signup', input);
}

export function signIn(input) {
  return api.post('/auth/login', input);
}

export function fetchIdentity() {
  return api.get('/me');
}

export function signOut() {
  return api.post('/auth/logout', {});
}

export function changePassword(input) {
  return api.post('/auth/password', input);
}

export async function makeRecoveryCode(input) {
  return (await api.post('/auth/recovery-code', input)).recoveryCode;
}

export function recoverAccount(input) {
  return api.post('/auth/recover', input);
}

export function deleteAccount(input) {
  return api.delete('/account', { data: input });
}
