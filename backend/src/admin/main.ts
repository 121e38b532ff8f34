/** `npm run admin -- <command>` */
import { OperatorError } from '../errors';
import { runProcess } from '../process';
import { productionContext } from '../production';
import type { Command } from './command';
import { COMMANDS } from './commands';

function usage(): string {
  const lines = [...COMMANDS].map(
    ([name, { takes, summary }]) => `  ${[name, ...takes].join(' ').padEnd(34)} ${summary}`,
  );
  return ['Use: npm run admin -- <command>', '', ...lines].join('\n');
}

const fits = ({ takes }: Command, args: string[]) =>
  args.length <= takes.length && args.length >= takes.filter((name) => name.startsWith('<')).length;

await runProcess(async () => {
  const [name = '', ...args] = process.argv.slice(2);
  const command = COMMANDS.get(name);
  if (!command || !fits(command, args)) throw new OperatorError(usage());

  const ctx = await productionContext();
  console.log(await command.run(ctx, ...args));
  await ctx.db.destroy();
});
