import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

const ASSET_DIRECTORY = path.resolve(__dirname, '../../assets');

it('keeps the WebP images within 3 MB', () => {
  const totalBytes = readdirSync(ASSET_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.webp'))
    .reduce((sum, fileName) => sum + statSync(path.join(ASSET_DIRECTORY, fileName)).size, 0);

  expect(totalBytes).toBeLessThanOrEqual(3_000_000);
});
