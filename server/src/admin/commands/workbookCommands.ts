import { resolve } from 'node:path';
import { Option, type Command } from 'commander';
import { LanguageSchema, type Language } from '../../enums.ts';
import { getFair } from '../fairs.ts';
import type { ImportResult } from '../import/context.ts';
import { formatChanges, formatFaults } from '../import/formatResult.ts';
import { importWorkbook } from '../import/importWorkbook.ts';
import { createReport } from '../report/report.ts';
import { MAX_WORKBOOK_MEGABYTES, readWorkbookFile, writeWorkbookFile } from '../workbook/files.ts';
import { createTemplate } from '../workbook/template.ts';
import { createFairArgument } from './arguments.ts';
import type { CommandContext } from './context.ts';

function createLanguageOption(): Option {
  return new Option('--language <language>', 'the language of sheet names and headers')
    .choices(LanguageSchema.options)
    .default('ja');
}

function printImportResult(output: Console, result: ImportResult, isDryRun: boolean): void {
  const { warnings, faults, changes } = result;
  for (const warning of warnings) output.warn(warning);
  if (faults.length > 0) {
    output.error(formatFaults(faults).join('\n'));
    throw new Error(`Nothing was imported. Faults to correct: ${faults.length}`);
  }
  output.log(changes.length > 0 ? formatChanges(changes).join('\n') : 'No changes.');
  if (isDryRun) output.log('Dry run: nothing was saved.');
}

export function registerWorkbookCommands(program: Command, context: CommandContext): void {
  const { output, workingDirectory, runWithDependencies } = context;

  program
    .command('write-template')
    .description('write an empty workbook to fill in')
    .argument('[file]', 'the new .xlsx file', 'meguri-template.xlsx')
    .addOption(createLanguageOption())
    .action(async (file: string, { language }: { language: Language }) => {
      const path = resolve(workingDirectory, file);
      await writeWorkbookFile(path, createTemplate(language));
      output.log(`Wrote ${path}`);
    });

  program
    .command('import-workbook')
    .description('create or update the rows of a workbook: all of them, or none')
    .argument('<file>', `an .xlsx file of up to ${MAX_WORKBOOK_MEGABYTES} MB`)
    .option('--dry-run', 'print the changes without saving them', false)
    .action(async (file: string, { dryRun: isDryRun }: { dryRun: boolean }) => {
      const workbook = await readWorkbookFile(resolve(workingDirectory, file));
      await runWithDependencies(async (dependencies) => {
        const result = await importWorkbook(dependencies, workbook, { isDryRun });
        printImportResult(output, result, isDryRun);
      });
    });

  program
    .command('export-report')
    .description("write a fair's figures and its reception roster to a workbook")
    .addArgument(createFairArgument())
    .argument('[file]', 'the new .xlsx file (default: meguri-report-<date>-<format>.xlsx)')
    .addOption(createLanguageOption())
    .action((fairKey: string, file: string | undefined, { language }: { language: Language }) =>
      runWithDependencies(async ({ pool }) => {
        const fair = await getFair(pool, fairKey);
        const fileName = file ?? `meguri-report-${fair.date}-${fair.format}.xlsx`;
        const path = resolve(workingDirectory, fileName);
        await writeWorkbookFile(path, await createReport(pool, fair, language));
        output.log(`Wrote ${path}`);
      }),
    );
}
