import { ADMIN_COMMANDS } from './adminCommands';
import { createLogger } from './common/logger';
import { exitWithError } from './common/process';
import { readSettings } from './common/settings';
import { openProductionServices } from './productionServices';

const commands = new Map(Object.entries(ADMIN_COMMANDS));

function usage(): string {
  const lines = [...commands].map(
    ([name, { argumentNames, summary }]) =>
      `  ${[name, ...argumentNames].join(' ').padEnd(24)}${summary}`
  );
  return ['Usage: node backend/dist/admin.js COMMAND', ...lines].join('\n');
}

async function runCommand([name = '', ...values]: string[]): Promise<void> {
  const command = commands.get(name);
  if (command?.argumentNames.length !== values.length) throw new Error(usage());

  const services = await openProductionServices(readSettings(process.env), createLogger('error'));
  try {
    console.log(await command.run(services, ...values));
  } finally {
    await services.close();
  }
}

runCommand(process.argv.slice(2)).catch(exitWithError);
