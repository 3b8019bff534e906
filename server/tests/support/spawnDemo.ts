import { spawnCommand, type Settings } from './startServe';

/** Starts `field-notices demo` on a free port, and waits for it to print its address. */
export async function spawnDemo(settings: Settings, program?: string[]) {
  const { child, ended } = spawnCommand(['demo'], { PORT: '0', ...settings }, program);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', (text) => {
      const address = /Open (http\S+)/.exec(String(text))?.[1];
      if (address) resolve(address);
    });
    void ended.then(({ output }) => reject(new Error(`The demo ended early: ${output}`)));
  });
  return {
    url,
    stop(signal: NodeJS.Signals = 'SIGINT') {
      child.kill(signal);
      return ended;
    },
  };
}
