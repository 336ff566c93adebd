import { mkdirSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname, join, sep } from 'node:path';

import { strToU8, unzipSync, zipSync } from 'fflate';
import { z } from 'zod';

import { appMessageSchema } from '@/api/protocol/app-messages';

import { ADDON_ZIP_PATH, PROJECT_DIRECTORY } from './paths';
import { fetchWheels } from './wheels';

const SOURCE_DIRECTORY = join(PROJECT_DIRECTORY, 'desktop/dollyhand');

/** Writes the add-on's zip and returns its path. */
export function buildAddonZip(): string {
  const files: Record<string, Uint8Array> = {};

  for (const name of readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' }).sort()) {
    if (/\.(py|toml)$/.test(name)) {
      files[`dollyhand/${name.replaceAll(sep, '/')}`] = readFileSync(join(SOURCE_DIRECTORY, name));
    }
  }
  for (const wheelPath of fetchWheels()) {
    for (const [name, content] of Object.entries(unzipSync(readFileSync(wheelPath)))) {
      files[`dollyhand/vendor/${name}`] = content;
    }
  }
  const schema = z.toJSONSchema(appMessageSchema, { target: 'draft-7', io: 'input' });
  files['dollyhand/link/app-messages.schema.json'] = strToU8(JSON.stringify(schema));

  mkdirSync(dirname(ADDON_ZIP_PATH), { recursive: true });
  const partialPath = `${ADDON_ZIP_PATH}.${process.pid}`;
  writeFileSync(partialPath, zipSync(files));
  renameSync(partialPath, ADDON_ZIP_PATH);
  return ADDON_ZIP_PATH;
}
