import { createRoot } from 'react-dom/client';
import App from '../App';
import { createPreviewPlatform } from './preview/createPreviewPlatform';
import { simulateFontScale } from './preview/fontScale';
import { createPreviewActions } from './preview/previewActions';
import { getPreviewSettings } from './preview/previewSettings';
import { Workbench } from './preview/Workbench';

const MIN_WORKBENCH_WIDTH = 720;

const root = createRoot(document.getElementById('root')!);

// A wide window shows the panel beside a phone-sized frame, which loads this page again.
if (window.innerWidth >= MIN_WORKBENCH_WIDTH) {
  root.render(<Workbench />);
} else {
  const platform = createPreviewPlatform();
  window.preview = createPreviewActions(platform);
  simulateFontScale(getPreviewSettings().fontScale);
  root.render(<App platform={platform} />);
}
