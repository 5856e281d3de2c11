/* A phone's scroll bars take no room. */
* {
  scrollbar-width: none;
}

/* On a phone, a screen under another keeps its layout. Without one, its list
   would measure every row as empty, and so draw them all. */
[inert][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}

:root {
  color-scheme: light dark;
}

.waiting {
  margin: auto;
  padding: 40px;
  font:
    16px/24px system-ui,
    sans-serif;
  text-align: center;
  /* A short wait needs no words. */
  animation: hidden-at-first 0.5s step-end;
}

@keyframes hidden-at-first {
  from {
    opacity: 0;
  }
}

.system-dialog {
  box-sizing: border-box;
  width: 320px;
  padding: 24px 24px 12px;
  border: 0;
  border-radius: 24px;
  background: light-dark(#f4f7f5, #29312d);
  font:
    15px/22px system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  white-space: pre-line;
}

.system-dialog::backdrop {
  background: #0009;
}

.system-dialog h2 {
  margin: 0 0 12px;
  font-size: 21px;
  font-weight: 500;
  line-height: 28px;
}

.system-dialog input {
  box-sizing: border-box;
  width: 100%;
  padding: 12px;
  font: inherit;
}

.system-dialog footer {
  margin-top: 12px;
  text-align: end;
}

.system-dialog button {
  min-height: 48px;
  padding: 0 12px;
  border: 0;
  background: none;
  color: light-dark(#0b6b42, #62d69b);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.system-dialog .destructive {
  color: light-dark(#a31c13, #ffa79e);
}
