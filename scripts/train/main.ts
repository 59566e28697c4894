import { writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { buildDataset } from './dataset';
import { fitNetworks } from './fit';
import { writeHeldOut } from './held-out';

const OUTPUT = 'lib/counting/recogniser/networks.json';

async function main(): Promise<void> {
  const rows = await buildDataset(availableParallelism());
  const networks = await fitNetworks(rows);
  writeFileSync(OUTPUT, `${JSON.stringify(networks)}\n`);
  console.log(`Fitted ${OUTPUT} on ${rows.length} movements.`);
  await writeHeldOut(rows, networks);
  console.log('Fitted the held-out networks, for `npm run bench:accuracy -- --held-out`.');
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
