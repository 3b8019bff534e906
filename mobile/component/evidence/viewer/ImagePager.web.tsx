import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { DarkButton } from '../DarkButton';
import type { ImagePagerProps } from './ImagePager';

const ZOOM = 2.5;
const SWIPE_PIXELS = 50;

/** react-native-image-viewing has no browser build. */
export function ImagePager({
  images,
  imageIndex,
  onRequestClose,
  HeaderComponent,
  FooterComponent,
}: ImagePagerProps): ReactElement {
  const { t } = useTranslation();
  const [index, setIndex] = useState(imageIndex);
  const [zoomed, setZoomed] = useState(false);
  const swipeStart = useRef(0);

  function turn(by: number): void {
    if (!images[index + by]) return;
    setIndex(index + by);
    setZoomed(false);
  }
  function endSwipe(x: number): void {
    const travel = swipeStart.current - x;
    if (!zoomed && Math.abs(travel) > SWIPE_PIXELS) turn(Math.sign(travel));
  }
  const centre = (frame: HTMLDivElement | null): void =>
    frame?.scrollTo(
      (frame.scrollWidth - frame.clientWidth) / 2,
      (frame.scrollHeight - frame.clientHeight) / 2,
    );
  const side = `${zoomed ? ZOOM * 100 : 100}%`;

  return (
    <Modal aria-label={t('evidence.viewer.title')} onRequestClose={onRequestClose}>
      <View className="flex-1 bg-ink">
        <HeaderComponent imageIndex={index} />
        <div
          ref={centre}
          tabIndex={0}
          style={{
            flex: 1,
            minHeight: 0,
            overflow: 'auto',
            touchAction: zoomed ? 'auto' : 'pinch-zoom',
          }}
          onPointerDown={({ clientX }) => (swipeStart.current = clientX)}
          onPointerUp={({ clientX }) => endSwipe(clientX)}
          onDoubleClick={() => setZoomed(!zoomed)}
        >
          <img
            alt={t('evidence.photoNumber', { number: index + 1 })}
            src={images[index]?.uri}
            draggable={false}
            style={{
              display: 'block',
              width: side,
              height: side,
              maxWidth: 'none',
              objectFit: 'contain',
            }}
          />
        </div>
        <FooterComponent imageIndex={index} />
        <View className="flex-row justify-center gap-6 pb-4">
          <DarkButton
            icon="chevron-left"
            label={t('evidence.viewer.previous')}
            disabled={index === 0}
            onPress={() => turn(-1)}
          />
          <DarkButton
            icon={zoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
            label={t(zoomed ? 'evidence.camera.zoomOut' : 'evidence.camera.zoomIn')}
            onPress={() => setZoomed(!zoomed)}
          />
          <DarkButton
            icon="chevron-right"
            label={t('evidence.viewer.next')}
            disabled={index === images.length - 1}
            onPress={() => turn(1)}
          />
        </View>
      </View>
    </Modal>
  );
}
