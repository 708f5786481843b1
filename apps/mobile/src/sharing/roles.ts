import type { AssignableRole } from '../api/sharingApi';
import type { Schemas } from '../api/types';
import type { MenuItem } from '../design/MenuSheet';
import { ROLE_LABELS } from '../records/labels';

const ROLE_OPTIONS = [
  { role: 'editor', icon: 'pencil-outline', description: 'Can change anything on the board' },
  { role: 'viewer', icon: 'eye-outline', description: 'Can read, comment and react' },
] as const;

export function buildRoleItems(
  selectedRole: Schemas['Role'],
  onSelect: (role: AssignableRole) => void,
  descriptionSuffix = ''
): MenuItem[] {
  return ROLE_OPTIONS.map(({ role, icon, description }) => ({
    label: ROLE_LABELS[role],
    description: description + descriptionSuffix,
    icon,
    isSelected: role === selectedRole,
    onPress: () => onSelect(role),
  }));
}
