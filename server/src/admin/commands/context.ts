import type { Dependencies } from '../../dependencies.ts';

export interface CommandContext {
  input: NodeJS.ReadableStream;
  output: Console;
  /** The directory against which relative file paths resolve. */
  workingDirectory: string;
  runWithDependencies(action: (dependencies: Dependencies) => Promise<void>): Promise<void>;
}
