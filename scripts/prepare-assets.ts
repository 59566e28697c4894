// The install step: everything that the app ships but the repository does not hold.
import { cpSync, mkdirSync } from 'node:fs';

mkdirSync('assets/generated', { recursive: true });
cpSync('node_modules/@litertjs/core/wasm', 'public/litert', { recursive: true });
