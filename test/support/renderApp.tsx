import { act, render, screen, userEvent } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import App from '../../App';
import { createMemoryBackupApi } from '../../dev/standIns/memoryBackupApi';
import { createTestContext } from './createTestContext';

const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });

function createTokenStore() {
  let token = null;
  return {
    readToken: async () => token,
    writeToken: async value => {
      token = value;
    },
    deleteToken: async () => {
      token = null;
    },
  };
}

/**
 * An `AppPlatform` of stand-ins. It is also a `ServiceContext` on the same
 * database, so that a test can add records before it calls `renderApp`.
 * It switches to fake timers, which Testing Library advances while it waits.
 */
export async function createTestPlatform(now?) {
  const context = await createTestContext(now);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const createImage = () => context.photoFiles.writeTemporary('cGhvdG8=');
  return {
    ...context,
    openSqlConnection: jest.fn(async () => context.connection),
    camera: {
      requestPermission: jest.fn(async () => true),
      Viewfinder: function Viewfinder({ ref }) {
        useImperativeHandle(ref, () => ({
          capturePhoto: async () => createImage(),
        }));
        return null;
      },
    },
    photoLibrary: {
      pickPhoto: jest.fn(async () => ({
        status: 'picked',
        temporaryUri: createImage(),
      })),
    },
    DateTimePicker: jest.fn(() => null),
    openSystemSettings: jest.fn(async () => {}),
    pdfExporter: {
      readFontBase64: jest.fn(async () => 'Zm9udA=='),
      createPdf: jest.fn(
        async ({ baseName }) => `file:///cache/${baseName}.pdf`,
      ),
      sharePdf: jest.fn(async () => {}),
      removePdfs: jest.fn(async () => {}),
    },
    backupApi: createMemoryBackupApi({ photoFiles: context.photoFiles }),
    tokenStore: createTokenStore(),
    networkStatus: { subscribe: jest.fn(() => () => {}) },
  };
}

export async function renderApp(platform) {
  render(<App platform={platform} />);
  await screen.findByRole('heading', { name: 'Your flock' });
}

export async function press(name, role = 'button') {
  await user.press(await screen.findByRole(role, { name }));
}

/** Replaces the text of the field with that label. */
export async function enterText(label, text) {
  await user.paste(await screen.findByLabelText(label), text);
}

/** Confirms the open date or time picker with a local date and time. */
export function confirmPicker(platform, dateTime) {
  act(() =>
    platform.DateTimePicker.mock.lastCall[0].onConfirm(new Date(dateTime)),
  );
}

export async function openHen(platform, name = 'Marigold') {
  await renderApp(platform);
  await press(`Open ${name}`);
}
