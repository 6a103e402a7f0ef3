// React's development build reads the clock and captures a stack for each element that it renders.

// The preset's `performance.now` is a `jest.fn`, which records every call.
performance.now = Date.now;

// Jest raises the limit to 100.
Error.stackTraceLimit = 20;
