import { late } from '../account/late';

export const useQrLibrary = late(() => import('react-native-qrcode-svg'));
