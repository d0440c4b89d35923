import {toBuffer, type RenderOptions} from 'bwip-js';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {PNG} from 'pngjs';
import {test as base} from './fixtures';

const WIDTH = 640;
const HEIGHT = 480;
const FRAMES_A_SECOND = 2;
const WHITE = 235;
const NO_COLOUR = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);

/** A PNG held before the camera, or nothing, for some seconds. */
export interface Scene {
  picture?: Buffer;
  /** Where its top edge is. Otherwise it is in the middle. */
  top?: number;
  seconds: number;
}

export const barcodePicture = (bcid: string, text: string, look: Partial<RenderOptions> = {}) =>
  toBuffer({bcid, text, scale: 3, padding: 10, backgroundcolor: 'FFFFFF', ...look});

/** One frame of a Y4M film. */
function frameOf({picture, top}: Scene): Buffer {
  const light = Buffer.alloc(WIDTH * HEIGHT, WHITE);
  if (picture) {
    const {width, height, data} = PNG.sync.read(picture);
    if (width > WIDTH || height > HEIGHT) throw new Error(`A picture of ${width}×${height} does not fit the camera`);
    const corner = (top ?? (HEIGHT - height) >> 1) * WIDTH + ((WIDTH - width) >> 1);
    for (let pixel = 0; pixel < width * height; pixel++) {
      light[corner + Math.floor(pixel / width) * WIDTH + (pixel % width)] = data.readUInt8(pixel * 4 + 1);
    }
  }
  return Buffer.concat([Buffer.from('FRAME\n'), light, NO_COLOUR]);
}

/** Tests whose browser has a camera. It plays the scenes given to `film` from the moment that a page opens it. */
export const test = base.extend<{film: (scenes: Scene[]) => Promise<void>}, {filmFile: string}>({
  filmFile: [
    async ({}, provide) => {
      const folder = await fs.mkdtemp(path.join(os.tmpdir(), 'wdm-camera-'));
      await provide(path.join(folder, 'film.y4m'));
      await fs.rm(folder, {recursive: true});
    },
    {scope: 'worker'},
  ],

  launchOptions: ({launchOptions, filmFile}, provide) =>
    provide({
      ...launchOptions,
      args: [
        '--use-fake-ui-for-media-stream',
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${filmFile}`,
      ],
    }),

  film: ({filmFile}, provide) =>
    provide(scenes =>
      fs.writeFile(filmFile, [
        `YUV4MPEG2 W${WIDTH} H${HEIGHT} F${FRAMES_A_SECOND}:1 Ip A1:1 C420jpeg\n`,
        ...scenes.flatMap(scene => Array<Buffer>(scene.seconds * FRAMES_A_SECOND).fill(frameOf(scene))),
      ]),
    ),
});

export const WITH_CAMERA = {permissions: ['camera']};
