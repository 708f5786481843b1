export interface FallbackFont {
  family: string;
  uri: string;
  /** The font is loaded once a card's text matches. */
  pattern: RegExp;
}
