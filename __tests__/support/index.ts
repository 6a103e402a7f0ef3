export { renderApp, restartApp, setUpApp } from './testApp';
export type { TestDevice } from './testDevice';
export { findMap } from './testMap';
export { offsetNorth, ROSWELL, server, TEST_POINT, type TestUser } from './testServer';
export { getOpenedUrls, openDeepLink, pressHardwareBack, returnToForeground } from './testSystem';
export { advanceTimers } from './testTimers';
export * from './userActions';
