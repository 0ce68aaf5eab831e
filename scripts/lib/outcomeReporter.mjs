/** A reporter for node:test that writes each test's outcome as a line of JSON. */
export default async function* outcomeReporter(events) {
  for await (const { type, data } of events) {
    const isSuite = data?.details?.type === 'suite';
    const skip = data?.skip ?? data?.todo;
    if (type === 'test:fail' || (type === 'test:pass' && (skip || !isSuite))) {
      const status = type === 'test:fail' ? 'failed' : 'passed';
      yield `${JSON.stringify({
        name: data.name,
        status: skip ? 'skipped' : status,
        reason: typeof skip === 'string' ? skip : undefined,
      })}\n`;
    }
  }
}
