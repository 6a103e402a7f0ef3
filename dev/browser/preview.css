/* A page cannot set env(safe-area-inset-*), so this overrides the padding that is read from it. */
[style*='safe-area-inset-top'] {
  padding-top: 47px !important;
  padding-bottom: 34px !important;
}

/* A phone with a home button. */
@media (max-height: 667px) {
  [style*='safe-area-inset-top'] {
    padding-top: 20px !important;
    padding-bottom: 0 !important;
  }
}

/* As on a phone, a covered screen keeps its layout. At zero height, its sheet would lose position. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A browser scrolls a sheet's clipped container to reveal an element in it. A phone does not. */
[style*='overflow: hidden'] {
  overflow: clip !important;
}

.preview {
  display: flex;
  flex: 1;
  gap: 32px;
  align-items: safe center;
  justify-content: center;
  overflow: auto;
  background: #55556a;
  color: #f2f2f7;
  color-scheme: dark;
  accent-color: #6cb4ff;
  font:
    14px/20px system-ui,
    sans-serif;
}

.preview iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 40px);
  border: 10px solid #0c0c18;
  border-radius: 54px;
  background: #1c1c2e;
  color-scheme: light dark;
}

.preview aside {
  display: grid;
  gap: 14px;
  width: 320px;
  padding: 24px;
  border-radius: 22px;
  background: #1c1c2e;
}

.preview h1 {
  margin: 0;
  font-size: 20px;
}

.preview :is(p, small) {
  margin: 0;
  color: #a9a9c0;
}

.preview fieldset {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
  margin: 6px 0 0;
  padding: 6px 0 0;
  border: 0;
}

.preview legend {
  padding: 0;
  font-weight: 600;
}

.preview fieldset label {
  text-transform: capitalize;
}

.preview input {
  margin: 0 6px 0 0;
}

.preview form {
  display: grid;
  grid-template-columns: 1fr 1fr auto;
  gap: 8px;
  align-items: end;
}

.preview :is(button, [type='number']) {
  box-sizing: border-box;
  width: 100%;
  padding: 8px 12px;
  border: 0;
  border-radius: 10px;
  background: #2f2f45;
  font: inherit;
}

.preview button {
  color: #6cb4ff;
  font-weight: 600;
  cursor: pointer;
}
