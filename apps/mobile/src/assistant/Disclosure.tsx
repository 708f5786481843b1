import { useGetAssistantInfoQuery } from '../api/assistantApi';
import { Text } from '../design/Text';

interface DisclosureProps {
  isCentered?: boolean;
}

/** Says what produces the assistant's replies, in the server's words. */
export function Disclosure({ isCentered = true }: DisclosureProps) {
  const { data } = useGetAssistantInfoQuery();
  return (
    <Text variant="caption" color="textMuted" align={isCentered ? 'center' : undefined}>
      {data?.disclosure ?? ' '}
    </Text>
  );
}
