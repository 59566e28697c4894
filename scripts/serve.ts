import { serveSite } from './site-server';

const port = Number(process.env.PORT ?? 8080);

serveSite('dist', port).then(
  ({ url }) => console.log(`Rep Counter is at ${url}`),
  (error: Error) => {
    console.error(`Cannot serve on port ${port} (${error.message}). Set PORT to another one.`);
    process.exitCode = 1;
  },
);
