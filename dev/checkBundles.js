// Builds both phones' release bundles, to catch imports and syntax that only a browser accepts.
import { spawnSync } from 'node:child_process';
import { statSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const HERMESC_BY_SYSTEM = { linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe' };

const pathOf = (specifier) => fileURLToPath(import.meta.resolve(specifier));

function run(command, args) {
  const { status, error } = spawnSync(command, args, {
    cwd: pathOf('../apps/mobile'),
    env: { ...process.env, API_URL: 'https://api.example.com' },
    stdio: 'inherit',
  });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

for (const platform of ['android', 'ios']) {
  const folder = pathOf(`../build/${platform}`);
  const bundle = `${folder}/index.bundle`;
  const bytecode = `${folder}/index.hbc`;

  run(process.execPath, [
    pathOf('react-native/cli.js'), 'bundle', '--platform', platform, '--entry-file', 'index.js',
    '--dev', 'false', '--minify', 'false', '--bundle-output', bundle, '--assets-dest', folder,
  ]);
  run(pathOf(`hermes-compiler/hermesc/${HERMESC_BY_SYSTEM[process.platform]}`), [
    '-O', '-w', '-emit-binary', '-out', bytecode, bundle,
  ]);

  console.log(`${platform}: ${(statSync(bytecode).size / 1e6).toFixed(1)} MB of Hermes bytecode`);
}
