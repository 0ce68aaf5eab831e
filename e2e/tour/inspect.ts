import { readFileSync } from 'node:fs';
import axe from 'axe-core';
import type { Page } from 'playwright-core';
import type { Language } from '@congress/core/people';
import { TARGET } from '../../app/src/styles/spacing';
import { settled } from './tour';

const read = (path: string) =>
  readFileSync(new URL(path, import.meta.url), 'utf8');

const stringsOf = (words: object): string[] =>
  Object.values(words).flatMap(value =>
    typeof value === 'string' ? value : stringsOf(value),
  );

/** Controls without a label or too small, text that is cut off, and keys shown in place of words. */
export async function layoutFaults(page: Page, language: Language) {
  const words = JSON.parse(
    read(`../../app/src/language/json/${language}.json`),
  );
  const rules = {
    strings: stringsOf(words),
    namespaces: Object.keys(words),
    target: TARGET,
  };
  await page.evaluate(`{ ${read('inspectPage.js')} }`);
  return page.evaluate<string[]>(`inspectPage(${JSON.stringify(rules)})`);
}

async function seriousViolations(page: Page, options: axe.RunOptions) {
  const violations = await page.evaluate<axe.Result[]>(
    `axe.run(document.querySelector('[role=dialog]') ?? document, ${JSON.stringify({ ...options, resultTypes: ['violations'], selectors: false })}).then(results => results.violations)`,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes: [node] }) =>
        `${id}: ${node!.failureSummary?.split('\n')[1]?.trim()} ${node!.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`,
    );
}

/** All of axe's rules in light, then contrast in dark, where only the colours differ. */
export async function axeFaults(page: Page) {
  if (!(await page.evaluate("'axe' in window"))) {
    await page.evaluate(axe.source);
  }
  const inLight = await seriousViolations(page, {
    // It is slow, and never serious.
    rules: { region: { enabled: false } },
  });
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.evaluate(settled());
  const inDark = await seriousViolations(page, { runOnly: 'color-contrast' });
  await page.emulateMedia({ colorScheme: 'light' });
  return [...inLight, ...inDark.map(fault => `in dark, ${fault}`)];
}
