import { ConfirmSheet } from '../design/ConfirmSheet';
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
      title="Before Quibble reads along"
      message="When you ask Quibble for something, what you type and the text on that board go to the assistant’s AI provider. Comments, photos, sketches and your account details are never sent."
      confirmLabel="Agree and continue"
      cancelLabel="Not now"
    >
      <Disclosure isCentered={false} />
    </ConfirmSheet>
  );
}
