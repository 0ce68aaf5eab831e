import { Command } from 'commander';
import { version } from '../../../package.json';

export const openApiCommand = new Command('openapi')
  .description("print the API's OpenAPI description, as JSON")
  .action(async () => {
    const { describeApi } = await import('../openApi');
    console.log(JSON.stringify(describeApi(version), null, 2));
  });
