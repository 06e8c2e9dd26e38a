import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { formatFullDate, type LocalDate } from '../../domain/dates';
import type { CombPhoto } from '../../domain/records';
import { colors, radii, spacing } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { Touchable } from '../buttons/Touchable';
import { AppText } from '../common/AppText';
import { PhotoImage } from '../common/PhotoImage';
import { DarkModal } from '../popups/DarkModal';

interface CombPhotoStripProps {
  photos: CombPhoto[];
  formatCaption(date: LocalDate): string;
}

/** A row of thumbnails, each of which opens full screen. */
export function CombPhotoStrip({ photos, formatCaption }: CombPhotoStripProps) {
  const [openIndex, setOpenIndex] = useState(-1);
  const openPhoto: CombPhoto | undefined = photos[openIndex];
  return (
    <>
      <FlatList
        horizontal
        data={photos}
        initialNumToRender={5}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
        keyExtractor={photo => photo.photoId}
        renderItem={({ item, index }) => (
          <Touchable
            aria-label={`Comb photo, ${formatFullDate(item.date)}`}
            onPress={() => setOpenIndex(index)}
            style={styles.item}
          >
            <PhotoImage photoId={item.photoId} style={styles.thumbnail} />
            <AppText variant="caption" isCompact>
              {formatCaption(item.date)}
            </AppText>
          </Touchable>
        )}
      />
      {openPhoto && (
        <DarkModal
          title={formatFullDate(openPhoto.date)}
          closeLabel="Close photo"
          onClose={() => setOpenIndex(-1)}
        >
          <PhotoImage
            photoId={openPhoto.photoId}
            resizeMode="contain"
            style={styles.fullPhoto}
          />
          <View style={styles.pager}>
            <IconButton
              icon={ChevronLeft}
              label="Previous photo"
              variant="outline"
              disabled={openIndex === 0}
              onPress={() => setOpenIndex(openIndex - 1)}
            />
            <AppText variant="label" color="onDark">
              {openIndex + 1} of {photos.length}
            </AppText>
            <IconButton
              icon={ChevronRight}
              label="Next photo"
              variant="outline"
              disabled={openIndex === photos.length - 1}
              onPress={() => setOpenIndex(openIndex + 1)}
            />
          </View>
        </DarkModal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { gap: spacing.sm },
  item: { alignItems: 'center', gap: spacing.xs },
  thumbnail: { width: 72, height: 72, borderRadius: radii.field },
  fullPhoto: { flex: 1, backgroundColor: colors.viewfinder },
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
