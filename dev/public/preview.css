/* Metro serves the font package under /assets/, with the family names that a phone resolves. */
@font-face {
  font-family: 'BricolageGrotesque-Regular';
  src: url('/assets/node_modules/@expo-google-fonts/bricolage-grotesque/400Regular/BricolageGrotesque_400Regular.ttf');
}
@font-face {
  font-family: 'BricolageGrotesque-Medium';
  src: url('/assets/node_modules/@expo-google-fonts/bricolage-grotesque/500Medium/BricolageGrotesque_500Medium.ttf');
}
@font-face {
  font-family: 'BricolageGrotesque-SemiBold';
  src: url('/assets/node_modules/@expo-google-fonts/bricolage-grotesque/600SemiBold/BricolageGrotesque_600SemiBold.ttf');
}
@font-face {
  font-family: 'BricolageGrotesque-Bold';
  src: url('/assets/node_modules/@expo-google-fonts/bricolage-grotesque/700Bold/BricolageGrotesque_700Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
}
#root {
  display: flex;
}

/* A desktop window shows the app at phone size. Containment keeps modals inside the frame. */
@media (min-width: 1100px) and (pointer: fine) {
  html {
    display: grid;
    place-items: center;
    background: #0d112b;
  }
  body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    border-radius: 24px;
    box-shadow: 0 0 0 6px #2a3157;
    contain: layout paint;
  }
}
