import { AssistantAvatar } from '../design/AssistantAvatar';
import { ConfirmSheet } from '../design/ConfirmSheet';
import { Panel } from '../design/Panel';
import { Row } from '../design/Row';
import { Disclosure } from './Disclosure';

interface ConsentSheetProps {
  isOpen: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConsentSheet(props: ConsentSheetProps) {
  return (
    <ConfirmSheet
      {...props}
      title="What Quibble reads"
      message="Each request goes to the assistant’s AI provider."
      leading={<AssistantAvatar size={44} />}
      confirmLabel="Agree and continue"
      cancelLabel="Not now"
    >
      <Panel>
        <Row
          icon="text-box-outline"
          title="Sent"
          subtitle="What you type, and the text on that board"
        />
        <Row
          icon="lock-outline"
          title="Never sent"
          subtitle="Comments, photos, sketches and account details"
        />
      </Panel>
      <Disclosure isCentered={false} />
    </ConfirmSheet>
  );
}
