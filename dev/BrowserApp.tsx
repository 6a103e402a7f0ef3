import './browser/polyfills';
import './browser/preview.css';

import type { ReactElement } from 'react';

import { App } from '@/App';

import { createBrowserDependencies } from './browser/createBrowserDependencies';
import { PreviewPage } from './browser/PreviewPage';

const MIN_PREVIEW_PAGE_WIDTH = 760;

// Decided once, so that resizing the window does not restart the app.
const dependencies = window.innerWidth < MIN_PREVIEW_PAGE_WIDTH && createBrowserDependencies();

/** A wide window shows the controls beside a phone-sized frame, which loads this entry again. */
export default function BrowserApp(): ReactElement {
  return dependencies ? <App dependencies={dependencies} /> : <PreviewPage />;
}
