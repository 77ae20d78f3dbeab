// Runs the steps of the Android and iOS release builds that require no platform SDK.
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const MAX_BYTECODE_MEGABYTES = 7.5;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test-support)\//;
const HERMES_BINARY_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin' };

const hermesCompilerPath = createRequire(import.meta.url).resolve(
  `hermes-compiler/hermesc/${
    HERMES_BINARY_DIRECTORIES[process.platform]
  }/hermesc`,
);

/** Returns the standard output of `command`; throws with all of its output if it fails. */
function runCommand(command, args, environment = {}) {
  const { error, status, stdout, stderr } = spawnSync(command, args, {
    encoding: 'utf8',
    env: { ...process.env, ...environment },
    maxBuffer: Infinity,
  });
  if (error) {
    throw error;
  }
  if (status !== 0) {
    throw new Error(
      `${stdout}${stderr}\n${command} ${args[0]} exited with status ${status}.`,
    );
  }
  return stdout;
}

function assertEmpty(values, description) {
  if (values.length > 0) {
    throw new Error(`${description}: ${values.join(', ')}`);
  }
}

/** Runs the command that settings.gradle and the Podfile run. */
function listLinkedLibraries(platform) {
  const { dependencies } = JSON.parse(
    runCommand('expo-modules-autolinking', [
      'react-native-config',
      '--json',
      `--platform=${platform}`,
    ]),
  );
  return Object.keys(dependencies);
}

function checkAutolinking() {
  // The verify command exits with status 0 even when it finds duplicates.
  const { duplicates } = JSON.parse(
    runCommand('expo-modules-autolinking', ['verify', '--json']),
  );
  assertEmpty(
    duplicates.map(library => library.name),
    'Native libraries installed more than once',
  );

  const namesByPlatform = PLATFORMS.map(listLinkedLibraries);
  const libraryNames = [...new Set(namesByPlatform.flat())];
  assertEmpty(
    libraryNames.filter(name =>
      namesByPlatform.some(names => !names.includes(name)),
    ),
    'Native libraries that link on only one platform',
  );
  console.log(
    `autolinking: ${libraryNames.length} libraries on both platforms`,
  );
}

function checkCodegen(outputDirectory) {
  runCommand('react-native', ['codegen', `--outputPath=${outputDirectory}`]);
  console.log('codegen: generated for both platforms');
}

/** Writes the release bundle to `bundlePath` and returns the paths of its source modules. */
function buildBundle(platform, bundlePath) {
  const sourceMapPath = `${bundlePath}.map`;
  runCommand(
    'expo',
    [
      'export:embed',
      '--entry-file=index.js',
      `--platform=${platform}`,
      '--dev=false',
      // Gradle and Xcode pass unminified source to Hermes.
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${bundlePath}.assets`,
    ],
    { EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: 'https://api.example.com' },
  );
  return JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources;
}

function checkReleaseBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourcePaths = buildBundle(platform, bundlePath);
  assertEmpty(
    sourcePaths.filter(sourcePath =>
      DEVELOPMENT_SOURCE_PATTERN.test(sourcePath),
    ),
    `Development modules in the ${platform} release bundle`,
  );

  const bytecodePath = path.join(outputDirectory, `${platform}.hbc`);
  runCommand(hermesCompilerPath, [
    '-emit-binary',
    '-O',
    '-w',
    // Moves the debug information out of the bytecode.
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const megabytes = statSync(bytecodePath).size / 1e6;
  const summary = `${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode`;
  if (megabytes > MAX_BYTECODE_MEGABYTES) {
    throw new Error(
      `${summary} exceeds the ${MAX_BYTECODE_MEGABYTES} MB limit.`,
    );
  }
  console.log(summary);
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'baytain-native-'));
try {
  checkAutolinking();
  checkCodegen(temporaryDirectory);
  for (const platform of PLATFORMS) {
    checkReleaseBundle(platform, temporaryDirectory);
  }
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
