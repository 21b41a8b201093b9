// Runs the steps of a release build that need no Android SDK.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { codegenConfig, dependencies } = require('../package.json');

const BYTES_PER_MB = 1_000_000;
const MAX_BYTECODE_MB = 7;
const HERMES_COMPILER_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const appDirectory = path.join(__dirname, '..');
const rootDirectory = path.join(appDirectory, '..');
// The Gradle scripts load their tools from the same directory.
const modulesDirectory = path.join(rootDirectory, 'node_modules');
const kotlinDirectory = path.join(appDirectory, 'android/app/src/main/java');
const outputDirectory = path.join(appDirectory, 'build/android');
const bundlePath = path.join(outputDirectory, 'index.android.js');
const sourceMapPath = `${bundlePath}.map`;
const bytecodePath = path.join(outputDirectory, 'index.android.bundle');

/** Runs a script from node_modules and returns its standard output. */
function runTool(scriptPath, toolArguments) {
  return execFileSync(
    process.execPath,
    [path.join(modulesDirectory, scriptPath), ...toolArguments],
    {
      cwd: appDirectory,
      encoding: 'utf8',
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
}

function assertEmpty(names, message) {
  if (names.length > 0) {
    throw new Error(`${message}: ${names.join(', ')}`);
  }
}

function listFiles(directory, extension) {
  return fs
    .readdirSync(directory, { recursive: true })
    .filter(filePath => filePath.endsWith(extension))
    .map(filePath => path.join(directory, filePath));
}

function generateSpecs() {
  const schemaPath = path.join(outputDirectory, 'schema.json');
  const codegenDirectory = path.join(outputDirectory, 'codegen');
  runTool('@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js', [
    '--platform=android',
    schemaPath,
    codegenConfig.jsSrcsDir,
  ]);
  runTool('react-native/scripts/generate-specs-cli.js', [
    '--platform=android',
    `--schemaPath=${schemaPath}`,
    `--outputDir=${codegenDirectory}`,
    `--libraryName=${codegenConfig.name}`,
    `--javaPackageName=${codegenConfig.android.javaPackageName}`,
  ]);
  return listFiles(codegenDirectory, '.java');
}

/** Fails unless a Kotlin class extends the generated class and overrides each abstract method. */
function checkSpecImplementation(specPath) {
  const specName = path.basename(specPath, '.java');
  const kotlinSource = listFiles(kotlinDirectory, '.kt')
    .map(filePath => fs.readFileSync(filePath, 'utf8'))
    .find(source => source.includes(`${specName}(`));
  const methodNames = [
    ...fs
      .readFileSync(specPath, 'utf8')
      .matchAll(/public abstract [^(\n]+ (\w+)\(/g),
  ].map(([, methodName]) => methodName);
  assertEmpty(
    methodNames.filter(
      name => !kotlinSource?.includes(`override fun ${name}(`),
    ),
    `${specName} has methods without a Kotlin override`,
  );
  console.log(`Codegen: ${specName}, ${methodNames.length} methods`);
}

function checkAutolinking() {
  const runAutolinking = command =>
    JSON.parse(
      runTool('expo/bin/autolinking', [
        command,
        '--platform=android',
        '--json',
      ]),
    );
  const linkedNames = new Set([
    ...Object.keys(runAutolinking('react-native-config').dependencies),
    ...runAutolinking('resolve').modules.map(({ packageName }) => packageName),
  ]);
  const nativeNames = Object.keys(dependencies).filter(name =>
    require.resolve
      .paths(name)
      .some(directory => fs.existsSync(path.join(directory, name, 'android'))),
  );
  assertEmpty(
    nativeNames.filter(name => !linkedNames.has(name)),
    'dependencies with Android code are not autolinked',
  );
  console.log(`Autolinking: ${linkedNames.size} native packages`);
}

function createBundle() {
  runTool('react-native/cli.js', [
    'bundle',
    '--platform=android',
    '--dev=false',
    // Gradle also leaves minification to the Hermes compiler.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(outputDirectory, 'res')}`,
  ]);
}

function checkBundleSources() {
  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const ownPaths = sources
    .map(source =>
      path.relative(rootDirectory, source).replaceAll(path.sep, '/'),
    )
    .filter(sourcePath => !sourcePath.includes('node_modules/'));
  assertEmpty(
    ownPaths.filter(sourcePath => /\/(dev|test)\/|\.test\./.test(sourcePath)),
    'the release bundle contains dev or test modules',
  );
  console.log(`Bundle: ${sources.length} modules, none from dev/ or test/`);
}

function compileBytecode() {
  execFileSync(
    path.join(
      modulesDirectory,
      'hermes-compiler/hermesc',
      HERMES_COMPILER_PATHS[process.platform],
    ),
    [
      '-w',
      '-O',
      '-emit-binary',
      '-output-source-map',
      `-out=${bytecodePath}`,
      bundlePath,
    ],
    { stdio: 'inherit' },
  );
  const sizeMb = fs.statSync(bytecodePath).size / BYTES_PER_MB;
  if (sizeMb > MAX_BYTECODE_MB) {
    throw new Error(
      `Hermes bytecode must be at most ${MAX_BYTECODE_MB} MB, received ${sizeMb.toFixed(2)} MB`,
    );
  }
  console.log(
    `Hermes bytecode: ${sizeMb.toFixed(2)} MB (limit ${MAX_BYTECODE_MB} MB)`,
  );
}

fs.rmSync(outputDirectory, { recursive: true, force: true });
fs.mkdirSync(outputDirectory, { recursive: true });
generateSpecs().forEach(checkSpecImplementation);
checkAutolinking();
createBundle();
checkBundleSources();
compileBytecode();
