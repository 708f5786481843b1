import type { ReportTargetType } from '../navigation/routes';

const MEMBER_CONTENT_REASONS = [
  'Harassment or hate',
  'Sexual or violent content',
  'Spam or a scam',
  'Something else',
];
const ASSISTANT_CONTENT_REASONS = ['Offensive or harmful', 'Wrong or made up', 'Something else'];

export const REPORT_OPTIONS: Record<ReportTargetType, { title: string; reasons: string[] }> = {
  board: { title: 'Report this board', reasons: MEMBER_CONTENT_REASONS },
  comment: { title: 'Report this comment', reasons: MEMBER_CONTENT_REASONS },
  suggestion: { title: 'Report this suggestion', reasons: ASSISTANT_CONTENT_REASONS },
  answer: { title: 'Report this answer', reasons: ASSISTANT_CONTENT_REASONS },
};
