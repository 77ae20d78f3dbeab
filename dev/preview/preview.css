html {
  height: 100%;
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
  background: #efe9e7;
}

body {
  height: 100%;
  margin: 0;
  overflow: clip !important;
  background: #fff;
  box-shadow: 0 0 48px rgb(108 1 28 / 12%);
  /* Makes the column the containing block of fixed-position modals. */
  transform: translateZ(0);
  -webkit-font-smoothing: antialiased;
  text-rendering: geometricPrecision;
}

#root {
  display: flex;
  height: 100%;
}

/* A phone draws no permanent scroll bar and no focus ring around a text input. */
* {
  scrollbar-width: none;
}

input,
textarea,
[tabindex='-1'] {
  outline: none;
}

/* A multiline TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* A covered stack screen keeps its layout on a phone. Without one, a list loses its scroll position. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.camera-video {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.blur-layer {
  position: absolute;
  inset: 0;
  backdrop-filter: blur(12px);
}

.date-input {
  min-height: 48px;
  padding: 0 14px;
  border: 1px solid #e0e0e0;
  border-radius: 8px;
  font: 16px Outfit-Regular;
}

.date-input:focus-within {
  border-color: #d20236;
}

.sign-in-code-notice {
  position: fixed;
  top: 24px;
  left: calc(50% + 239px);
  width: 200px;
  padding: 16px;
  border-radius: 14px;
  background: #fff;
  color: #333;
  font: 14px/20px Outfit-Regular;
  direction: ltr;
  overflow-wrap: anywhere;
  white-space: pre-line;
}

.sign-in-code-notice::first-line {
  color: #d20236;
  font-family: Outfit-Bold;
}
