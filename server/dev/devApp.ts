import cors from 'cors';
import express, { type Express } from 'express';
import { createApp } from '../src/app.js';
import type { Dependencies } from '../src/dependencies.js';

/** The production app behind CORS, which only the browser preview needs. */
export function createDevApp(dependencies: Dependencies): Express {
  return express().use(cors({ exposedHeaders: ['Retry-After'] }), createApp(dependencies));
}
