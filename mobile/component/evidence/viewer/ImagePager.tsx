import type { ComponentType, ReactElement } from 'react';
import ImageViewing from 'react-native-image-viewing';

export interface ImagePagerProps {
  images: { uri?: string }[];
  /** The one to open at. */
  imageIndex: number;
  onRequestClose: () => void;
  HeaderComponent: ComponentType<{ imageIndex: number }>;
  FooterComponent: ComponentType<{ imageIndex: number }>;
}

/** Full-screen images, to swipe between and zoom into. */
export function ImagePager(props: ImagePagerProps): ReactElement {
  return <ImageViewing visible keyExtractor={(_, index) => String(index)} {...props} />;
}
