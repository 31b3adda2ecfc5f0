import { transformFileAsync } from '@babel/core';
import { build } from 'esbuild';

const STAND_INS = [
  [/^expo-sqlite$/, 'test/expoSqlite.js'],
  [/^expo-crypto$/, 'test/expoCrypto.js'],
  [/\/netinfo$/, 'test/netInfo.js'],
  [/\/utils\/nativeModule$/, 'test/blobUtil.js'],
  [/\/async-storage$/, 'test/kills/asyncStorage.js'],
  [/^\.\.\/(screens|components)\//, 'test/kills/system.cjs'],
  [/^(react-native(-localize)?|expo-.*|\.\/fonts)$/, 'test/kills/system.cjs'],
];

/** Makes app.js, with the phone's services and adapters, into one script that Node starts quickly. */
export const bundleApp = (outfile) =>
  build({
    entryPoints: ['test/kills/app.js'],
    outfile,
    bundle: true,
    platform: 'node',
    external: ['better-sqlite3'],
    loader: { '.db': 'empty', '.mp3': 'empty' },
    banner: { js: 'const self = globalThis, jest = { fn: (implementation) => implementation };' },
    logLevel: 'error',
    plugins: [
      {
        name: 'phone',
        setup({ onResolve, onLoad }) {
          for (const [filter, file] of STAND_INS) onResolve({ filter }, () => ({ path: `${process.cwd()}/${file}` }));
          // The library is written in Flow, and asks uri.js for a name that only CommonJS lets it lack.
          onLoad({ filter: /react-native-blob-util/ }, async ({ path }) => {
            const caller = { name: 'esbuild', supportsStaticESM: !path.endsWith('uri.js') };
            return { contents: (await transformFileAsync(path, { caller })).code };
          });
        },
      },
    ],
  });
