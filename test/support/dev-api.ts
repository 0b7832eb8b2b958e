/** Calls the routes that the development server adds for tests. */
import axios from 'axios';
import { randomUUID } from 'node:crypto';

import { renewSession, type Credentials, type Plan } from '@/lib/api/generated';

import { API_URL } from './addresses';

export const devApi = axios.create({ baseURL: `${API_URL}/dev`, proxy: false });

export interface AccountOptions {
  /** Repeat an address to get a second session of the same account. */
  email?: string;
  plan?: Plan;
  balance?: number;
}

export function generateEmail() {
  return `anna-${randomUUID().slice(0, 8)}@example.com`;
}

export async function createAccount(options: AccountOptions = {}) {
  return (await devApi.post<Credentials>('/accounts', options)).data;
}

/** Options that send a call of the generated client to the test server, as this account. */
export function buildRequestOptions({ token }: Credentials) {
  return { baseURL: API_URL, auth: token };
}

export async function getMails(recipient: string) {
  const response = await devApi.get<{ subject: string; code: string | null }[]>('/mails', {
    params: { recipient },
  });
  return response.data;
}

export async function getLatestCode(recipient: string) {
  const code = (await getMails(recipient)).at(-1)?.code;
  if (!code) throw new Error(`The latest mail to recipient=${recipient} has no code`);
  return code;
}

export async function configureStandIn(
  name: string,
  options: { failureStatusCode?: number; delaySeconds?: number },
) {
  await devApi.put(`/stand-ins/${name}`, options);
}

export async function getStandInRequestUrls(name: string) {
  return (await devApi.get<string[]>(`/stand-ins/${name}/requests`)).data;
}

export async function resetStandIns() {
  await devApi.post('/stand-ins/reset');
}

export async function getSessionStatus(credentials: Credentials) {
  const response = await renewSession({
    ...buildRequestOptions(credentials),
    validateStatus: null,
  });
  return response.status;
}
