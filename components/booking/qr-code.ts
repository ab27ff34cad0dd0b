import QRCode from 'react-native-qrcode-svg';

export type QrLibrary = { default: typeof QRCode };

/** The library is heavy, so the web twin gives null until it has fetched it. */
export function useQrLibrary(): QrLibrary | null {
  return { default: QRCode };
}
