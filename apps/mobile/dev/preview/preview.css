@font-face {
  font-family: 'Inter-Regular';
  src: url('../../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: 'Inter-Medium';
  src: url('../../assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: 'Fraunces-SemiBold';
  src: url('../../assets/fonts/Fraunces-SemiBold.ttf');
}

@font-face {
  font-family: 'Fraunces-Italic';
  src: url('../../assets/fonts/Fraunces-Italic.ttf');
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  /* Unlike `hidden`, it cannot be scrolled by focusing an element near the edge. */
  overflow: clip;
}

/* A browser scrolls `overflow: hidden` to reveal a card that is partly off screen; a phone does not. */
#root div:has(> [data-testid='board-canvas']) {
  overflow: clip;
}

/* Fields draw their own focus state, as they do on a phone. */
input,
textarea {
  outline: none;
}

/* A phone grows a multiline field with its text. */
textarea {
  field-sizing: content;
}
