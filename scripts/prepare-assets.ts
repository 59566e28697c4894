// The install step: everything that the app ships but the repository does not hold.
import { cpSync, mkdirSync, writeFileSync } from 'node:fs';
import { drawAppIcons } from './app-icons';
import { buildModels } from './models/build-models';
import { writeSounds } from './sounds';
import { testFigure } from './test-picture';

mkdirSync('assets/generated', { recursive: true });
cpSync('node_modules/@litertjs/core/wasm', 'public/litert', {
  recursive: true,
  // That build is for GPUs.
  filter: (file) => !file.includes('jspi'),
});
writeSounds('assets/generated');
writeFileSync('assets/generated/testPicture.rgba', testFigure.pictureAt(0).pixels);
for (const [name, model] of Object.entries(buildModels())) {
  writeFileSync(`assets/generated/${name}.tflite`, model);
}
for (const [file, picture] of Object.entries(drawAppIcons())) {
  writeFileSync(`assets/generated/${file}`, picture);
}
