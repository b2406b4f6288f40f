import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync, statSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {PROJECT_DIRECTORY} from './stack/settings';

const MEBIBYTE = 1024 * 1024;
const MAX_BYTECODE_BYTES = 4.5 * MEBIBYTE;
const FORBIDDEN_MODULE =
  /^(dev|e2e|src\/testing)\/|node_modules\/(react-native-web|react-dom)\//;
const HERMESC = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function formatSize(byteCount: number): string {
  return `${(byteCount / MEBIBYTE).toFixed(2)} MiB`;
}

/** Uses the options of the Gradle and Xcode builds. Returns the paths of the bundled modules. */
function buildBundle(platform: string, bundleFile: string): string[] {
  const sourceMapFile = `${bundleFile}.map`;
  execFileSync(
    'react-native',
    [
      'bundle',
      '--entry-file=index.js',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundleFile}`,
      `--sourcemap-output=${sourceMapFile}`,
      `--assets-dest=${path.dirname(bundleFile)}`,
    ],
    {
      cwd: PROJECT_DIRECTORY,
      env: {
        ...process.env,
        HARIBIYORI_API_URL: 'https://api.example.com',
        // Metro caches in TMPDIR, where no other build may find the example URL.
        TMPDIR: path.dirname(bundleFile),
      },
    },
  );
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(sourceMapFile, 'utf8'),
  );
  return sources.map(source => path.relative(PROJECT_DIRECTORY, source));
}

/** Returns the size of the bytecode in bytes. */
function compileBundle(bundleFile: string): number {
  const bytecodeFile = `${bundleFile}.hbc`;
  execFileSync(HERMESC, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodeFile}`,
    bundleFile,
  ]);
  return statSync(bytecodeFile).size;
}

function listViolations(platform: string, outputDirectory: string): string[] {
  const bundleFile = path.join(outputDirectory, `${platform}.js`);
  const modules = buildBundle(platform, bundleFile);
  const byteCount = compileBundle(bundleFile);
  console.log(
    `${platform}: ${formatSize(byteCount)} of bytecode from ${modules.length} modules`,
  );

  const violations = modules
    .filter(modulePath => FORBIDDEN_MODULE.test(modulePath))
    .map(modulePath => `The ${platform} bundle contains ${modulePath}`);
  if (byteCount > MAX_BYTECODE_BYTES) {
    violations.push(
      `The ${platform} bytecode exceeds ${formatSize(MAX_BYTECODE_BYTES)}`,
    );
  }
  return violations;
}

function main(): void {
  const outputDirectory = mkdtempSync(
    path.join(tmpdir(), 'haribiyori-bundles-'),
  );
  try {
    for (const platform of ['android', 'ios']) {
      for (const violation of listViolations(platform, outputDirectory)) {
        console.error(violation);
        process.exitCode = 1;
      }
    }
  } finally {
    rmSync(outputDirectory, {recursive: true});
  }
}

main();
