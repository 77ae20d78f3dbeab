// Starts the API, Metro and the browser preview, and stops all three when one exits.
import { spawnSync } from 'node:child_process';
import concurrently from 'concurrently';
import which from 'which';

const LOOPBACK_HOST = '127.0.0.1';

const {
  HOST: host = LOOPBACK_HOST,
  PORT: apiPort = '8000',
  RCT_METRO_PORT: metroPort = '8081',
  PREVIEW_PORT: previewPort = '5173',
} = process.env;

const apiUrl = `http://${host}:${apiPort}`;

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

function checkPrerequisites() {
  if (!which.sync('poetry', { nothrow: true })) {
    exitWithError(
      'Poetry 2 is not on PATH. Install it with: pipx install poetry',
    );
  }

  const importCheck = spawnSync(
    'poetry -C server run python -c "import flask_openapi"',
    { shell: true },
  );
  if (importCheck.status !== 0) {
    exitWithError(
      "The server's packages are missing. Install them with Poetry 2: poetry -C server install",
    );
  }
}

function startProcesses() {
  const metroHostType = host === LOOPBACK_HOST ? 'localhost' : 'lan';
  return concurrently(
    [
      {
        name: 'api',
        command: `poetry -C server run python -m dev --preview-port ${previewPort}`,
        env: { HOST: host, PORT: apiPort, PYTHONUNBUFFERED: '1' },
      },
      {
        name: 'metro',
        command: `expo start --dev-client --host ${metroHostType} --port ${metroPort}`,
        // EXPO_OFFLINE: the app uses no Expo account or hosted service.
        env: { EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: apiUrl },
      },
      {
        name: 'preview',
        command: `vite --config dev/preview/vite.config.mts --port ${previewPort}`,
        env: { VITE_API_URL: apiUrl },
      },
    ],
    {
      killOthersOn: ['failure', 'success'],
      padPrefix: true,
      prefixColors: ['magenta', 'cyan', 'green'],
    },
  ).result;
}

checkPrerequisites();

console.log(`
  Preview  http://${LOOPBACK_HOST}:${previewPort}
  API      ${apiUrl}
  Metro    http://${host}:${metroPort}

  Ctrl-C stops all three.
`);

// concurrently has already printed the exit status of each process.
startProcesses().catch(() => {
  process.exitCode = 1;
});
