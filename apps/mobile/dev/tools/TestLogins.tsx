import { getErrorMessage } from '../../src/api/errors';
import { useRequest } from '../../src/api/useRequest';
import { Banner } from '../../src/design/Banner';
import { Panel } from '../../src/design/Panel';
import { Row } from '../../src/design/Row';
import { requestTestToken } from './devApi';

const TEST_ACCOUNTS = [
  { title: 'Sample boards', email: 'sample@example.com' },
  { title: 'Owner', email: 'owner@example.com' },
  { title: 'Editor', email: 'editor@example.com' },
];

interface TestLoginsProps {
  serverUrl: string;
  onToken: (token: string) => Promise<void>;
}

export function TestLogins({ serverUrl, onToken }: TestLoginsProps) {
  const { runRequest, isLoading, error } = useRequest();
  return (
    <>
      {error && <Banner tone="danger" message={`${serverUrl}: ${getErrorMessage(error)}`} />}
      <Panel>
        {TEST_ACCOUNTS.map(({ title, email }) => (
          <Row
            key={email}
            title={title}
            subtitle={email}
            hasChevron
            disabled={isLoading}
            onPress={() =>
              runRequest(async () => onToken(await requestTestToken(serverUrl, email)))
            }
          />
        ))}
      </Panel>
    </>
  );
}
