import path from 'node:path';
import sharp from 'sharp';
import {uploadClinicMedia} from '../../src/api/generated';
import type {ClinicAccount} from './clinicAccount';

/** Converts `art/<name>.svg` to JPEG. */
export function renderArtwork(name: string): Promise<Buffer> {
  return sharp(path.join(__dirname, 'art', `${name}.svg`))
    .jpeg({quality: 95})
    .toBuffer();
}

/** Uploads the artwork and returns its media id. */
export async function uploadArtwork(
  {client}: ClinicAccount,
  name: string,
): Promise<string> {
  const file = new Blob([new Uint8Array(await renderArtwork(name))], {
    type: 'image/jpeg',
  });
  return (await uploadClinicMedia({client, body: {file}})).data.id;
}
