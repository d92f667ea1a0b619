import type { CrashReporter } from '../../src/device/crashReporter';

export function createCrashReporterStandIn(): CrashReporter {
  return {};
}
