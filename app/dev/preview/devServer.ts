import { type Session, sessionSchema } from '@sorrel/domain';
import axios from 'axios';

/** The preview's page names the dev server's address. */
export const API_URL = document.body.dataset.apiUrl ?? '';

/** Calls the dev server's `/dev` routes. */
export const devApi = axios.create({ baseURL: `${API_URL}/dev` });

export async function createDemoSession(account: string): Promise<Session> {
  const response = await devApi.post('/sessions', { account });
  return sessionSchema.parse(response.data);
}
