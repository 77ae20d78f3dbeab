import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { LayoutDirection } from '../i18n/languages';

export type TokenStorage = {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
};

export type LocalImage = {
  uri: string;
  /** The value that FormData.append takes for this image. */
  uploadPart: Blob | { uri: string; name: string; type: string };
};

export type CameraHandle = { capturePhoto(): Promise<LocalImage> };

export type CameraViewProps = {
  ref: Ref<CameraHandle>;
  position: 'front' | 'back';
  isActive: boolean;
  onError(error: Error): void;
  style?: StyleProp<ViewStyle>;
};

export type ImagePicker = {
  /** Resolves to null when the member cancels. */
  pickImage(): Promise<LocalImage | null>;
};

export type PermissionName = 'camera' | 'photoLibrary';

export type PermissionStatus = 'granted' | 'denied';

export type Permissions = {
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
};

/** The picker is open while it is mounted. Dates are calendar dates, formatted YYYY-MM-DD. */
export type DatePickerProps = {
  title: string;
  value: string | null;
  maximumDate: string;
  onConfirm(date: string): void;
  onCancel(): void;
};

export type BlurViewProps = { style?: StyleProp<ViewStyle> };

/** Capture stays prevented until every `key` passed to preventCapture is allowed again. */
export type ScreenCaptureProtection = {
  preventCapture(key: string): Promise<void>;
  allowCapture(key: string): Promise<void>;
};

export type LayoutDirectionService = {
  getDirection(): LayoutDirection;
  /** Stores `direction` and restarts the app, which applies it. */
  restartWithDirection(direction: LayoutDirection): Promise<void>;
};

export type PushMessage = {
  title: string;
  body: string;
  notificationId: string | null;
};

export type PushService = {
  /** Resolves to the device's push token, or null when the member denies notifications. */
  register(): Promise<string | null>;
  /** Invalidates the device's push token, so that a sign-out without a network also stops its messages. */
  unregister(): Promise<void>;
  /** Returns a function that removes `listener`. */
  onMessage(listener: (message: PushMessage) => void): () => void;
};

export type BillingPlan = {
  productId: string;
  /** Formatted by the store, in the currency of the member's storefront. */
  localizedPrice: string;
  period: 'month' | 'year';
};

export type StoreReceipt = {
  store: 'app_store' | 'google_play';
  /** The App Store transaction id or the Google Play purchase token. */
  receipt: string;
};

export type PurchaseResult =
  | { status: 'completed'; storeReceipt: StoreReceipt }
  /** Google Play issues the receipt before the payment completes; the App Store does not. */
  | { status: 'pending'; storeReceipt?: StoreReceipt }
  | { status: 'cancelled' | 'failed' };

export type BillingService = {
  store: StoreReceipt['store'];
  getPlan(): Promise<BillingPlan>;
  /** Passes `userId` to the store as appAccountToken or obfuscatedExternalAccountId. */
  purchase(userId: string): Promise<PurchaseResult>;
  /** Resolves to null when the store account has no subscription. */
  restore(): Promise<StoreReceipt | null>;
};

/** The platform dependencies that an entry point passes to App. */
export type Services = {
  apiUrl: string;
  tokenStorage: TokenStorage;
  CameraView: ComponentType<CameraViewProps>;
  imagePicker: ImagePicker;
  /** Deletes the temporary file of a captured or picked image. */
  deleteLocalImage(image: LocalImage): Promise<void>;
  permissions: Permissions;
  DatePicker: ComponentType<DatePickerProps>;
  BlurView: ComponentType<BlurViewProps>;
  shareText(text: string): Promise<void>;
  screenCapture: ScreenCaptureProtection;
  layoutDirection: LayoutDirectionService;
  push?: PushService;
  billing?: BillingService;
};
