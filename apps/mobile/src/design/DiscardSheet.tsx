import { ConfirmSheet } from './ConfirmSheet';

interface DiscardSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before typed text is dropped. */
export function DiscardSheet(props: DiscardSheetProps) {
  return (
    <ConfirmSheet {...props} confirmLabel="Discard" cancelLabel="Keep writing" isDestructive />
  );
}
