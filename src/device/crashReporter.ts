export type CrashReporter = object;

export function createNativeCrashReporter(): CrashReporter {
  return {};
}
