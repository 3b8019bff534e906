import type { Printout } from '@field-notices/domain/printing';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PaperView } from './PaperView';

/** A narrow roll is enlarged, but not so far that it no longer looks like one. */
const LARGEST_SCALE = 1.25;

/** The very page that will be printed, at its full length, scrolling with the screen. */
export function NoticePreview({ printout }: { printout: Printout }): ReactElement {
  const { t } = useTranslation();
  const [room, setRoom] = useState<number | null>(null);
  const { width, height } = printout.screen;
  const scale = Math.min(LARGEST_SCALE, (room ?? width) / width);
  return (
    <View className="rounded-2xl bg-field p-2">
      <View
        className="items-center overflow-hidden"
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width || room)}
      >
        <View
          className="overflow-hidden bg-page"
          style={{ width: width * scale, height: height * scale, pointerEvents: 'none' }}
        >
          <PaperView printout={printout} label={t('printing.preview')} scale={scale} />
        </View>
      </View>
    </View>
  );
}
