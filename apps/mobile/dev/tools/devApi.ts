import axios from 'axios';

export interface InboxMessage {
  to: string;
  subject: string;
  text: string;
  sentAt: string;
}

export async function requestTestToken(serverUrl: string, email: string): Promise<string> {
  return (await axios.post<{ token: string }>(`${serverUrl}/dev/login`, { email })).data.token;
}

export async function fetchInbox(serverUrl: string): Promise<InboxMessage[]> {
  return (await axios.get<InboxMessage[]>(`${serverUrl}/dev/inbox`)).data;
}

/** Returns the path of the first link in `text`. */
export function findLinkPath(text: string): string | undefined {
  return /https?:\/\/[^/\s]+(\/\S+)/.exec(text)?.[1];
}
