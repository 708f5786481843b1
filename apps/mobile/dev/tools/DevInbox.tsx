import { useCallback, useEffect, useState } from 'react';

import { getErrorMessage } from '../../src/api/errors';
import { useRequest } from '../../src/api/useRequest';
import { Button } from '../../src/design/Button';
import { Panel } from '../../src/design/Panel';
import { Text } from '../../src/design/Text';
import { fetchInbox, findLinkPath, type InboxMessage } from './devApi';

const MAX_MESSAGE_COUNT = 5;

interface DevInboxProps {
  serverUrl: string;
  onOpenLink: (path: string) => void;
}

export function DevInbox({ serverUrl, onOpenLink }: DevInboxProps) {
  const [messages, setMessages] = useState<InboxMessage[]>([]);
  const { runRequest, isLoading, error } = useRequest();
  const loadMessages = useCallback(
    () => void runRequest(async () => setMessages(await fetchInbox(serverUrl))),
    [runRequest, serverUrl]
  );

  useEffect(loadMessages, [loadMessages]);

  return (
    <>
      {messages.slice(0, MAX_MESSAGE_COUNT).map(({ to, subject, text, sentAt }) => {
        const path = findLinkPath(text);
        return (
          <Panel key={`${to} ${sentAt}`} isPadded>
            <Text variant="bodyStrong">{subject}</Text>
            <Text selectable variant="small" color="textMuted">
              {`To ${to}\n\n${text.trim()}`}
            </Text>
            {path !== undefined && (
              <Button
                label="Open link"
                aria-label={`Open link sent to ${to}`}
                variant="tonal"
                size="small"
                onPress={() => onOpenLink(path)}
              />
            )}
          </Panel>
        );
      })}
      {messages.length === 0 && !isLoading && (
        <Text variant="small" color="textMuted">
          {error ? getErrorMessage(error) : 'Mail that the server sends appears here.'}
        </Text>
      )}
      <Button
        label="Refresh"
        variant="link"
        size="small"
        isLoading={isLoading}
        onPress={loadMessages}
      />
    </>
  );
}
