@font-face {
  font-family: Montserrat-Medium;
  src: url('../assets/fonts/Montserrat-Medium.ttf');
  font-weight: 100 900;
  font-display: block;
}

@font-face {
  font-family: Montserrat-MediumItalic;
  src: url('../assets/fonts/Montserrat-MediumItalic.ttf');
  font-weight: 100 900;
  font-display: block;
}

@font-face {
  font-family: Montserrat-Bold;
  src: url('../assets/fonts/Montserrat-Bold.ttf');
  font-weight: 100 900;
  font-display: block;
}

@font-face {
  font-family: Montserrat-ExtraBold;
  src: url('../assets/fonts/Montserrat-ExtraBold.ttf');
  font-weight: 100 900;
  font-display: block;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: #007a6d;
}

#root {
  display: flex;
}

/* A field shows its focus by its own border. */
input,
textarea {
  outline: none;
}

@media (prefers-color-scheme: dark) {
  body {
    background: #0d5b54;
  }
}
