/// <reference types="vite/types/importMeta.d.ts" />
import 'react-native';

declare module 'react-native' {
  interface ViewProps {
    /** react-native-web resolves start and end styles from the nearest `dir`. */
    dir?: 'ltr' | 'rtl';
  }
}
