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

/* On a phone a text may be narrower than its longest word, and does not shrink in a row. */
:where(#root [dir='auto']) {
  flex-shrink: 0;
  min-width: 0;
  max-width: 100%;
}

/* On a phone a covered screen keeps its size. With none, its sheet would lose its snap point. */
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
  gap: 56px;
  align-items: safe center;
  justify-content: center;
  overflow: auto;
  background: radial-gradient(circle at 35% 45%, #3a3a66, #14142a 70%);
  color: #f2f2f7;
  color-scheme: dark;
  accent-color: #6cb4ff;
  font:
    13px/18px Inter-Regular,
    sans-serif;
}

.preview iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #05050c;
  border-radius: 54px;
  /* Covers the light fringe of the clipped corners. */
  outline: 2px solid #05050c;
  outline-offset: -11px;
  box-shadow:
    0 0 0 2px #55556a,
    0 24px 60px #0008;
  color-scheme: light dark;
}

.preview aside {
  display: grid;
  gap: 12px;
  width: 400px;
}

.preview h1 {
  margin: 0 0 6px;
  font:
    34px/42px Fraunces-SemiBold,
    serif;
}

.preview :is(p, small) {
  margin: 0;
  color: #a9a9c0;
}

.preview :is(b, legend) {
  color: #f2f2f7;
  font-family: Inter-SemiBold, sans-serif;
  font-weight: normal;
}

.preview legend {
  padding: 0 0 8px;
}

.preview fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 6px 0 0;
  padding: 0;
  border: 0;
}

.preview :is(fieldset label, button, [type='number']) {
  box-sizing: border-box;
  padding: 8px 10px;
  border: 0;
  border-radius: 10px;
  background: #f2f2f71a;
  font: inherit;
}

.preview fieldset label {
  flex: auto;
  text-align: center;
  text-transform: capitalize;
  cursor: pointer;
}

.preview fieldset label:has(:checked) {
  background: #0a6cdf;
}

.preview fieldset label:has(:focus-visible) {
  outline: 2px solid #f2f2f7;
}

.preview [type='radio'] {
  position: absolute;
  opacity: 0;
}

.preview [type='checkbox'] {
  margin: 0 8px 0 0;
  vertical-align: -2px;
}

.preview form {
  display: grid;
  grid-template-columns: 1fr 1fr 80px;
  gap: 6px;
  align-items: end;
}

.preview [type='number'] {
  width: 100%;
  margin-top: 4px;
}

.preview button {
  color: #6cb4ff;
  cursor: pointer;
}

.preview aside > button {
  margin-top: 10px;
}
