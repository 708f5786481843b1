import { fonts } from '../../design/tokens';
import type { TextStyle } from './text';

export const textStyles = {
  title: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 21 },
  notes: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  strongLabel: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  sticky: { fontFamily: fonts.assistant, fontSize: 17, lineHeight: 22 },
  cluster: { fontFamily: fonts.heading, fontSize: 20, lineHeight: 26 },
  rootCluster: { fontFamily: fonts.heading, fontSize: 24, lineHeight: 30 },
} satisfies Record<string, TextStyle>;
