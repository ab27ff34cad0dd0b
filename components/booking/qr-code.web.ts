import { late } from '../ui/late';

export const useQrLibrary = late(() => import('react-native-qrcode-svg'));
