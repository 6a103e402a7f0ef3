import express, { type ErrorRequestHandler, type Request } from 'express';
import { CompiledQuery } from 'kysely';
import { seedBundledData } from '../../dev/bundledData.js';
import {
  createTestCases,
  createTestPlaces,
  createTestUser,
  type CaseOverrides,
  type PlaceOverrides,
  type UserOverrides,
} from './factories.js';
import type { TestServer } from './testServer.js';

type JsonRequest<Body> = Request<object, unknown, Body>;

const sendError: ErrorRequestHandler = (error: Error, _request, response, next) => {
  if (response.headersSent) return next(error);
  response.status(500).json({ error: error.message });
};

/** Lets a test in another process arrange and inspect the data of `server`. */
export function createControlApi({ db, inbox, findLastMail, reset }: TestServer) {
  const app = express().use(express.json({ limit: '10mb' }));

  const commandsByPath = {
    '/reset': reset,
    '/seed': () => seedBundledData(db),
    '/smtp/stop': inbox.stop,
    '/smtp/start': inbox.start,
  };
  for (const [path, runCommand] of Object.entries(commandsByPath)) {
    app.post(path, async (_request, response) => {
      await runCommand();
      response.json({});
    });
  }

  app.post('/cases', async ({ body }: JsonRequest<CaseOverrides[]>, response) => {
    response.json(await createTestCases(db, body));
  });
  app.post('/places', async ({ body }: JsonRequest<PlaceOverrides[]>, response) => {
    response.json(await createTestPlaces(db, body));
  });
  app.post('/users', async ({ body }: JsonRequest<UserOverrides>, response) => {
    response.json(await createTestUser(db, body));
  });
  app.post('/last-code', ({ body }: JsonRequest<{ email: string }>, response) => {
    response.json({ code: findLastMail(body.email)?.code ?? null });
  });
  app.post(
    '/sql',
    async ({ body }: JsonRequest<{ text: string; values?: unknown[] }>, response) => {
      const { rows } = await db.executeQuery(CompiledQuery.raw(body.text, body.values));
      response.json(rows);
    },
  );

  return app.use(sendError);
}
