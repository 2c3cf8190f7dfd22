import { registerApp } from '@/registerApp';
import { createNativeAdapters } from '@/services/device/native/createNativeAdapters';

registerApp(createNativeAdapters());
