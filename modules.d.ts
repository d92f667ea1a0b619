/// <reference types="nativewind/types" />
/// <reference types="expo/types" />

declare module 'iconsax-react-nativejs/dist/cjs/*' {
  import type { Icon } from 'iconsax-react-nativejs';

  const icon: Icon;
  export default icon;
}

declare module '*.png' {
  const assetId: number;
  export default assetId;
}
