import { writeFile } from 'node:fs/promises';
import { createApp } from '../src/app.ts';
import type { Dependencies } from '../src/dependencies.ts';
import {
  CHECK_IN_POINTS,
  INTERVIEW_POINTS,
  POINTS_PER_GIFT,
} from '../src/features/points/ledger.ts';

// Registering the routes calls no dependency; only handling a request does.
const document = createApp({} as Dependencies).getOpenAPI31Document({
  openapi: '3.1.0',
  info: { title: 'Meguri API', version: '1.1.0' },
  'x-point-rules': { CHECK_IN_POINTS, INTERVIEW_POINTS, POINTS_PER_GIFT },
});

await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
