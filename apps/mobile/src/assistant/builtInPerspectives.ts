import type { Schemas } from '../api/types';
import type { IconName } from '../design/Icon';
import { namedCategoryColors } from '../design/tokens';

export interface PerspectiveAppearance {
  icon: IconName;
  tint: string;
}

export interface BuiltInPerspective extends PerspectiveAppearance {
  id: Schemas['BuiltInPerspectiveId'];
  name: string;
  prompt: string;
}

export const SCEPTIC_ID = '00000000-0000-4000-8000-000000000004';

export const BUILT_IN_PERSPECTIVES: readonly BuiltInPerspective[] = [
  {
    id: '00000000-0000-4000-8000-000000000001',
    name: 'Thinking further',
    prompt: 'Where could this lead?',
    icon: 'sprout-outline',
    tint: namedCategoryColors.Green,
  },
  {
    id: '00000000-0000-4000-8000-000000000002',
    name: 'Investor',
    prompt: 'Does it add up?',
    icon: 'chart-line',
    tint: namedCategoryColors.Yellow,
  },
  {
    id: '00000000-0000-4000-8000-000000000003',
    name: 'Customer',
    prompt: 'Why would I care?',
    icon: 'account-heart-outline',
    tint: namedCategoryColors.Pink,
  },
  {
    id: SCEPTIC_ID,
    name: 'Sceptic',
    prompt: 'What breaks first?',
    icon: 'help',
    tint: namedCategoryColors.Violet,
  },
];

export const CUSTOM_PERSPECTIVE_APPEARANCE: PerspectiveAppearance = {
  icon: 'glasses',
  tint: namedCategoryColors.Sky,
};
