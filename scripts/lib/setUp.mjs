import { installPackages } from './install.mjs';
import { readJson } from './project.mjs';

function checkNodeVersion() {
  const oldest = readJson('package.json').engines.node.replace('>=', '');
  const found = process.versions.node;
  if (new Intl.Collator('en', { numeric: true }).compare(found, oldest) < 0) {
    throw new Error(`This needs Node ${oldest} or later, and found ${found}.`);
  }
}

/** Installs the packages, then runs the steps side by side. A failure ends the process. */
export async function setUp(steps) {
  try {
    checkNodeVersion();
    await installPackages();
    const running = steps.map(async step => step());
    // Exiting at the first failure would leave a compiler running.
    await Promise.allSettled(running);
    await Promise.all(running);
  } catch (error) {
    console.error(error.message);
    process.exit(1);
  }
}
