import type { Translation } from '../translation';

export const en = {
  torch: 'Torch',
  allowCamera: 'Allow camera',
  undetermined: {
    title: 'Scan with your camera',
    message: 'Meguri uses the camera only to read QR codes. Nothing is recorded.',
  },
  denied: {
    title: 'The camera is off',
    message: "QR codes can't be read without the camera. Nothing is recorded.",
  },
  blocked: {
    title: 'The camera is off',
    message: "QR codes can't be read without the camera. Turn it on for Meguri in your settings.",
  },
  purposeMismatch: {
    check_in: 'This is a check-in code',
    booth: 'This is a booth code',
    exit: 'This is an exit code',
  },
};

export const ja: Translation<typeof en> = {
  torch: 'ライト',
  allowCamera: 'カメラを許可する',
  undetermined: {
    title: 'カメラで読み取ります',
    message: 'カメラはQRコードの読み取りにのみ使用します。映像は保存されません。',
  },
  denied: {
    title: 'カメラがオフです',
    message: 'QRコードの読み取りにはカメラが必要です。映像は保存されません。',
  },
  blocked: {
    title: 'カメラがオフです',
    message: 'QRコードの読み取りにはカメラが必要です。設定でMeguriのカメラを許可してください。',
  },
  purposeMismatch: {
    check_in: 'これは受付コードです',
    booth: 'これはブースコードです',
    exit: 'これは退場コードです',
  },
};
