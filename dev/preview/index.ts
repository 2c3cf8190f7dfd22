import '@expo/metro-runtime';
import './preview.css';

import { registerApp } from '@/registerApp';

import { applyFontScale } from './applyFontScale';
import { createStubAdapters } from './createStubAdapters';
import { PreviewFrame } from './PreviewFrame';

applyFontScale();
registerApp(createStubAdapters(), PreviewFrame);
