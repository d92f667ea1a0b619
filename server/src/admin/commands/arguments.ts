import { Argument, InvalidArgumentError } from 'commander';
import { z } from 'zod';
import { CellError, type CellType } from '../workbook/cellType.ts';
import { KEY_CELL } from '../workbook/textCells.ts';

/** Reads a command-line value by the same rules as a workbook's cell. */
export function createArgumentParser<Value>(type: CellType<Value>) {
  return (text: string): Value => {
    if (text.trim() === '') throw new InvalidArgumentError('Must not be empty');
    try {
      return type.parseCell(text);
    } catch (error) {
      throw error instanceof CellError ? new InvalidArgumentError(error.message) : error;
    }
  };
}

export function createFairArgument(): Argument {
  return new Argument('<fair>', 'the key that list-fairs shows').argParser(
    createArgumentParser(KEY_CELL),
  );
}

export function parseId(text: string): string {
  if (!z.uuid().safeParse(text).success) throw new InvalidArgumentError('Must be a UUID');
  return text;
}
