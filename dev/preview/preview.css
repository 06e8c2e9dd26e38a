@font-face {
  font-family: 'Fraunces-SemiBold';
  src: url('../../src/resources/fonts/Fraunces-SemiBold.ttf');
}

@font-face {
  font-family: 'Nunito-Medium';
  src: url('../../src/resources/fonts/Nunito-Medium.ttf');
}

@font-face {
  font-family: 'Nunito-Bold';
  src: url('../../src/resources/fonts/Nunito-Bold.ttf');
}

@font-face {
  font-family: 'Nunito-ExtraBold';
  src: url('../../src/resources/fonts/Nunito-ExtraBold.ttf');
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
  flex-direction: column;
}

#root input,
#root textarea {
  outline: none;
}

.workbench {
  display: flex;
  flex: 1;
  gap: 40px;
  align-items: center;
  justify-content: center;
  background: #e9e7df;
  color: #0a285a;
  font-family: 'Nunito-Medium';
}

.workbench iframe {
  width: 390px;
  height: min(844px, 96vh);
  border: 0;
  border-radius: 32px;
  background: #fcfbf8;
}

.panel {
  display: grid;
  gap: 12px;
  width: 220px;
}

.panel h1 {
  margin: 0;
  font: 21px 'Fraunces-SemiBold';
}

.panel button,
.panel select,
.picker-input {
  padding: 10px;
  border: 1px solid #cdd1d8;
  border-radius: 12px;
  background: #fff;
  color: inherit;
  font: 16px 'Nunito-Bold';
}
