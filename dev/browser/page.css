@font-face {
  font-family: Inter-Regular;
  font-display: swap;
  src: local(Inter-Regular), url(../../src/assets/fonts/Inter-Regular.ttf);
}
@font-face {
  font-family: Inter-Medium;
  font-display: swap;
  src: local(Inter-Medium), url(../../src/assets/fonts/Inter-Medium.ttf);
}
@font-face {
  font-family: Inter-SemiBold;
  font-display: swap;
  src: local(Inter-SemiBold), url(../../src/assets/fonts/Inter-SemiBold.ttf);
}
@font-face {
  font-family: Inter-Bold;
  font-display: swap;
  src: local(Inter-Bold), url(../../src/assets/fonts/Inter-Bold.ttf);
}
@font-face {
  font-family: MaterialDesignIcons;
  src:
    local(MaterialDesignIcons),
    url(@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf);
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
  flex-direction: column;
}

/* A multiline input grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}
