import type { StyleProp, ViewStyle } from 'react-native';

import type { Schemas } from '../api/types';
import { Chip } from '../design/Chip';
import { ROLE_LABELS } from '../records/labels';

interface RoleChipProps {
  role: Schemas['Role'];
  /** Whose role it is, for the accessible name. */
  subject: string;
  disabled: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

export function RoleChip({ role, subject, ...props }: RoleChipProps) {
  return (
    <Chip
      label={ROLE_LABELS[role]}
      aria-label={`Role of ${subject}: ${ROLE_LABELS[role]}`}
      variant="strong"
      trailingIcon="chevron-down"
      {...props}
    />
  );
}
