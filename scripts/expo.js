// The Expo CLI with its network use off, on any shell. Leading NAME=value arguments set the environment.
const { spawn } = require('node:child_process');

const args = process.argv.slice(2);
const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env };
while (/^[A-Z_]+=/.test(args[0] ?? '')) {
  const [name, value] = args.shift().split('=');
  env[name] = value;
}

const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], { stdio: 'inherit', env });
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill(signal));
expo.on('exit', (code) => process.exit(code ?? 1));
