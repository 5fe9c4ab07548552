import { MINUTE } from '@family/common/time';
import { api } from './client';

export async function addChild(input) {
  return (await api.post('/members', input)).member;
}

export function editChild(memberId, profile) {
  return api.put(`/members/${memberId}`, profile);
}

export function deleteChild(memberId, confirmName) {
  return api.delete(`/members/${memberId}`, { data: { confirmName } });
}

export async function fetchLinkedDeviceId(memberId) {
  const { members } = await api.get('/members');
  return members.find(({ id }) => id === memberId)?.deviceId ?? null;
}

export function createLinkCode(memberId) {
  return api.post(`/members/${memberId}/link-codes`, {});
}

export function linkDevice(input) {
  return api.post('/devices/link', input);
}

export function fetchChildData(memberId, timeZone) {
  return api.get(`/members/${memberId}/data`, { params: { timeZone } });
}

export function fetchChildHistory(memberId, from, until) {
  return api.get(`/members/${memberId}/history`, { params: { from, until } });
}

export function fetchChildExport(memberId) {
  return api.get(`/members/${memberId}/export`, { timeout: 3 * MINUTE });
}
