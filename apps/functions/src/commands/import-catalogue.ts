import { parseArgs } from 'node:util';

import { countOf } from '@cratefold/contracts';

import { readAddressFile } from '../catalogue/import/addresses';
import { importReleases, type ImportTally } from '../catalogue/import/import-releases';
import { linesOf } from '../catalogue/import/json-lines';
import { runCommand } from './run-command';

const USAGE = 'Usage: npm run catalogue:import -- FILE [--covers TEMPLATE] [--addresses FILE]';

void runCommand(async ({ db }) => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { covers: { type: 'string' }, addresses: { type: 'string' } },
  });
  const [file] = positionals;
  if (!file || positionals.length > 1) throw new Error(USAGE);
  if (values.covers !== undefined && !/^https?:\/\/.*\{id\}/.test(values.covers)) {
    throw new Error("--covers takes a web address with {id} in place of the release group's id.");
  }

  const tally = await importReleases(db, linesOf(file), {
    coverTemplate: values.covers,
    bySourceId: values.addresses ? await readAddressFile(values.addresses) : undefined,
    onProgress: ({ lines }) => console.log(`Read ${countOf(lines, 'line')}`),
    onBrokenLine: (number, problem) => console.error(`Line ${number}: ${problem}`),
  });
  if (tally.lines === 0) throw new Error(`${file} is empty.`);
  printSummary(tally);
  if (tally.broken > 0) throw new Error(`${countOf(tally.broken, 'line')} could not be read.`);
});

function printSummary({ added, morePressings, updatedDocuments, skipped }: ImportTally): void {
  console.log(
    `Added ${countOf(added.album, 'album')} and ${countOf(added.ep, 'EP')},`,
    `with ${countOf(added.artist, 'artist')} and ${countOf(added.barcode, 'barcode')}`,
  );
  console.log(
    `Merged ${countOf(morePressings, 'release')} into albums already there,`,
    `which changed ${countOf(updatedDocuments, 'document')}`,
  );
  for (const [reason, count] of skipped) {
    console.log(`Skipped ${countOf(count, 'release')}: ${reason}`);
  }
}
