import {
  allowScreenCaptureAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform, Share } from 'react-native';
import type { Services } from '../types';
import AndroidDatePicker from './AndroidDatePicker';
import { imagePicker } from './imagePicker';
import IosDatePicker from './IosDatePicker';
import { layoutDirection } from './layoutDirection';
import { deleteLocalImage } from './localImage';
import NativeBlurView from './NativeBlurView';
import NativeCameraView from './NativeCameraView';
import { permissions } from './permissions';
import { tokenStorage } from './tokenStorage';

/** Omits `push` and `billing`, which the entry point adds when it has an implementation. */
export function createNativeServices(apiUrl: string): Services {
  return {
    apiUrl,
    tokenStorage,
    CameraView: NativeCameraView,
    imagePicker,
    deleteLocalImage,
    permissions,
    DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
    BlurView: NativeBlurView,
    async shareText(text) {
      await Share.share({ message: text });
    },
    screenCapture: {
      preventCapture: preventScreenCaptureAsync,
      allowCapture: allowScreenCaptureAsync,
    },
    layoutDirection,
  };
}
