@font-face {
  font-family: 'Barlow-Medium';
  src: url('../assets/fonts/Barlow-Medium.ttf');
}

@font-face {
  font-family: 'Barlow-SemiBold';
  src: url('../assets/fonts/Barlow-SemiBold.ttf');
}

@font-face {
  font-family: 'Barlow-Bold';
  src: url('../assets/fonts/Barlow-Bold.ttf');
}

@font-face {
  font-family: 'BarlowCondensed-SemiBold';
  src: url('../assets/fonts/BarlowCondensed-SemiBold.ttf');
}

@font-face {
  font-family: 'BarlowCondensed-Bold';
  src: url('../assets/fonts/BarlowCondensed-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
}

#root {
  display: flex;
}

/* A sheet waits below the screen until it is measured. As on a phone, nothing can scroll to it there. */
[data-testid='sheet'] > * {
  overflow: clip !important;
}
