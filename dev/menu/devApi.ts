import { useQuery } from '@tanstack/react-query';
import type { Services } from '../../src/services/services';

export interface CaughtMail {
  to: string;
  subject: string;
  text: string;
}

export async function fetchDevRoute<Body>(url: string, init?: RequestInit): Promise<Body> {
  const response = await fetch(url, init);
  if (!response.ok) throw new Error(`${url} answered with status ${response.status}`);
  return response.json();
}

/** Polls a /dev route, bypassing the offline switch. */
export function useDevRoute<Body>(url: string) {
  return useQuery({
    queryKey: [url],
    queryFn: () => fetchDevRoute<Body>(url),
    refetchInterval: 2000,
    networkMode: 'always',
  });
}

/** Signs in through the real code flow, with the code from the caught mail. */
export async function signInAs({ http, session }: Services, apiUrl: string, email: string) {
  await http.POST('/auth/code/request', { body: { email, language: 'en' } });
  const { items } = await fetchDevRoute<{ items: CaughtMail[] }>(
    `${apiUrl}/dev/mailbox?email=${encodeURIComponent(email)}`,
  );
  const code = items[0]?.text.match(/\d{6}/)?.[0] ?? '';
  const { data } = await http.POST('/auth/code/verify', { body: { email, code } });
  await session.end();
  if (data) await session.start(data);
}
