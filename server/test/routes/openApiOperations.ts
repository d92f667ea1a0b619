import { readFileSync } from 'node:fs';

interface Operation {
  parameters?: { name: string; in: string }[];
}

const paths: Record<string, Record<string, Operation>> = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
).paths;

/** Every operation of openapi.json, by a key such as `GET /fairs`. */
export const OPERATIONS = new Map(
  Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]): [string, Operation] => [
      `${method.toUpperCase()} ${path}`,
      operation,
    ]),
  ),
);
