import axios from 'axios';

export interface TestMessage {
  to: string;
  subject: string;
  text: string;
}

/** Returns the mail that the test server has sent, newest first. */
export async function getMessages(to?: string): Promise<TestMessage[]> {
  return (await axios.get(`${process.env.TEST_SERVER_URL}/dev/inbox`, { params: { to } })).data;
}

export async function getSignInMessage(to: string): Promise<{ code: string; path: string }> {
  const [message] = await getMessages(to);
  const code = message?.text.match(/(?<!\S)\d{6}\b/)?.[0];
  const path = message?.text.match(/\/sign-in\/\S+/)?.[0];
  if (code === undefined || path === undefined) {
    throw new Error(`The newest message to ${to} has no sign-in code and link`);
  }
  return { code, path };
}
