import { existsSync } from 'node:fs';
import path from 'node:path';

/** The headless shell comes first, since it builds no window around each page. */
const NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

const UNWANTED_FEATURES = [
  // The address bar's pages, which Chromium would load for every context though nobody sees them.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  // A process started ahead for the next tab, which most journeys never open.
  'SpareRendererForSitePerProcess',
  // Chromium reads only the last list, so those that Playwright turns off are named again.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'ThirdPartyStoragePartitioning',
];

function findChromium() {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const found = NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name))).find(existsSync);
  if (!found) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  return found;
}

/** Launch options for the machine's own Chromium. Its microphone beeps, or repeats the WAV file that is named. */
export const chromiumOptions = (microphoneWav?: string) => ({
  executablePath: process.env.CHROMIUM_PATH || findChromium(),
  args: [
    '--use-fake-device-for-media-stream',
    // The headless shell has no other way to allow the microphone.
    '--use-fake-ui-for-media-stream',
    ...(microphoneWav ? [`--use-file-for-fake-audio-capture=${microphoneWav}`] : []),
    `--disable-features=${UNWANTED_FEATURES.join()}`,
    '--disable-background-networking',
    '--no-proxy-server',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
  ],
});
