/// <reference types="vite/types/importMeta.d.ts" />
import 'react-native';
import type { LocalImage } from '../../src/services/types';

declare module 'react-native' {
  interface ViewProps {
    /** react-native-web resolves start and end styles from the nearest `dir`. */
    dir?: 'ltr' | 'rtl';
  }
}

declare global {
  interface FormData {
    /** React Native's FormData also takes a file URI. The preview only passes a Blob. */
    append(name: string, value: LocalImage['uploadPart']): void;
  }
}
