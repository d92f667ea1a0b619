export function createCrashReporterStandIn() {
  const capturedErrors: unknown[] = [];
  return { capturedErrors, captureError: (error: unknown) => void capturedErrors.push(error) };
}
