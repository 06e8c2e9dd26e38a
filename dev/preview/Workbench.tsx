import { useRef, useState } from 'react';
import type { PreviewActions } from './previewActions';
import { getPreviewSettings, type PreviewSettings } from './previewSettings';

const SWITCHES = [
  { name: 'isCameraDenied', label: 'Deny the camera' },
  { name: 'isLibraryDenied', label: 'Deny the library' },
] as const;

const NETWORK_OPTIONS = {
  '': 'Network: online',
  offline: 'Network: offline',
  slow: 'Network: slow',
  unauthorised: 'Network: 401',
  server: 'Network: 500',
};

/** The app in a phone-sized frame, beside the development panel. */
export function Workbench() {
  const frame = useRef<HTMLIFrameElement>(null);
  const [settings, setSettings] = useState(getPreviewSettings);
  const [isBusy, setIsBusy] = useState(false);
  const getAppWindow = (): Window => frame.current!.contentWindow!;

  function updateSettings(changes: Partial<PreviewSettings>): void {
    getAppWindow().preview.updateSettings(changes);
    setSettings(getPreviewSettings());
  }

  async function runAndReload(
    action: (actions: PreviewActions) => unknown,
  ): Promise<void> {
    setIsBusy(true);
    await action(getAppWindow().preview);
    setIsBusy(false);
    getAppWindow().location.reload();
  }

  return (
    <div className="workbench">
      <iframe ref={frame} src="/" title="Backyard Hen Record" />
      <div className="panel">
        <h1>{isBusy ? 'Working…' : 'Preview'}</h1>
        <button
          disabled={isBusy}
          onClick={() => runAndReload(actions => actions.loadDemoFlock())}
        >
          Load the demo flock
        </button>
        <button
          disabled={isBusy}
          onClick={() => runAndReload(actions => actions.clearData())}
        >
          Reset to a fresh install
        </button>
        {SWITCHES.map(({ name, label }) => (
          <label key={name}>
            <input
              type="checkbox"
              checked={settings[name]}
              onChange={event =>
                updateSettings({ [name]: event.target.checked })
              }
            />{' '}
            {label}
          </label>
        ))}
        <label>
          <input
            type="checkbox"
            checked={settings.fontScale > 1}
            onChange={event =>
              runAndReload(() =>
                updateSettings({ fontScale: event.target.checked ? 2 : 1 }),
              )
            }
          />{' '}
          Text at 200%
        </label>
        <select
          aria-label="Network"
          value={settings.networkFailure ?? ''}
          onChange={event =>
            updateSettings({
              networkFailure: (event.target.value ||
                null) as PreviewSettings['networkFailure'],
            })
          }
        >
          {Object.entries(NETWORK_OPTIONS).map(([value, label]) => (
            <option key={value} value={value}>
              {label}
            </option>
          ))}
        </select>
      </div>
    </div>
  );
}
