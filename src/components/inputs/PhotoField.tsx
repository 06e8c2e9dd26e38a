import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../context/PlatformContext';
import type { PhotoDraft } from '../../hooks/usePhotoDraft';
import {
  usePhotoSources,
  type PhotoProblem,
} from '../../hooks/usePhotoSources';
import { spacing } from '../../theme';
import { Button } from '../buttons/Button';
import { Notice } from '../common/Notice';
import { CameraModal } from '../popups/CameraModal';

const PROBLEM_MESSAGES: Record<PhotoProblem, string> = {
  cameraDenied:
    'The camera is switched off for this app. You can choose a photo from your library instead.',
  bothDeclined:
    'You can save without a photo. To add one later, allow Camera or Photos for Hen Record in your phone’s settings.',
  libraryDenied:
    'Your library is switched off for this app. Allow Photos for Hen Record in your phone’s settings, or take a photo.',
  unreadable: 'That photo could not be read. Try another one.',
};

interface PhotoFieldProps {
  draft: PhotoDraft;
  /** Shows `draft.photoId`. */
  preview: ReactNode;
  cameraTitle: string;
}

export function PhotoField({ draft, preview, cameraTitle }: PhotoFieldProps) {
  const { openSystemSettings } = usePlatform();
  const { problem, ...sources } = usePhotoSources(draft.replace);
  return (
    <View style={styles.column}>
      <View style={styles.row}>
        {preview}
        <View style={styles.buttons}>
          <Button
            label="Take a photo"
            icon={Camera}
            variant="secondary"
            isSmall
            disabled={draft.isResizing}
            onPress={sources.openCamera}
          />
          <Button
            label="Choose a photo"
            icon={Images}
            variant="secondary"
            isSmall
            disabled={draft.isResizing}
            onPress={sources.openLibrary}
          />
        </View>
      </View>
      {draft.photoId !== null && (
        <Button
          label="Remove photo"
          variant="quietDestructive"
          isSmall
          onPress={draft.remove}
        />
      )}
      {problem !== null && (
        <Notice message={PROBLEM_MESSAGES[problem]}>
          {problem === 'cameraDenied' && (
            <Button
              label="Choose from library"
              isSmall
              onPress={sources.openLibrary}
            />
          )}
          {(problem === 'bothDeclined' || problem === 'libraryDenied') && (
            <Button
              label="Open phone settings"
              isSmall
              onPress={() => openSystemSettings()}
            />
          )}
        </Notice>
      )}
      {sources.isCameraOpen && (
        <CameraModal
          title={cameraTitle}
          onUse={sources.acceptCapture}
          onClose={sources.closeCamera}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  buttons: { flex: 1, gap: spacing.sm },
});
