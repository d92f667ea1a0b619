import { inspect } from 'node:util';
import type { Command } from 'commander';
import {
  listChatReports,
  resolveChatReport,
  type ChatReport,
} from '../../features/chat/reports.ts';
import { formatInstant } from '../format.ts';
import { parseId } from './arguments.ts';
import type { CommandContext } from './context.ts';

/** Escapes control characters, so that a user's text cannot command the terminal. */
function quoteText(text: string): string {
  return inspect(text, { breakLength: Infinity });
}

function formatReport(report: ChatReport): string {
  return [
    `Report ${report.id}, ${formatInstant(report.createdAt)}`,
    `  Conversation: ${report.companyName} and ${report.alias}`,
    `  Reporter: ${report.reporterRole}, ${report.reporterEmail ?? 'account deleted'}`,
    `  Reason: ${report.reason ? quoteText(report.reason) : 'none given'}`,
    ...report.messages.map(
      ({ sentAt, senderRole, body }) =>
        `    ${formatInstant(new Date(sentAt))} ${senderRole}: ${quoteText(body)}`,
    ),
  ].join('\n');
}

export function registerChatCommands(program: Command, context: CommandContext): void {
  const { output, runWithDependencies } = context;

  program
    .command('list-chat-reports')
    .description('list the unresolved chat reports with their messages')
    .action(() =>
      runWithDependencies(async ({ pool }) => {
        const reports = await listChatReports(pool);
        output.log(reports.map(formatReport).join('\n\n') || 'No unresolved chat reports.');
      }),
    );

  program
    .command('resolve-chat-report')
    .description('mark a chat report as resolved')
    .argument('<id>', 'the id that list-chat-reports shows', parseId)
    .action((reportId: string) =>
      runWithDependencies(async (dependencies) => {
        await resolveChatReport(dependencies, reportId);
        output.log(`Report ${reportId} is resolved.`);
      }),
    );
}
