import '@expo/metro-runtime';
import './preview.css';

import { registerApp } from '@/registerApp';

import { createStubAdapters } from './createStubAdapters';
import { PreviewFrame } from './PreviewFrame';

registerApp(createStubAdapters(), PreviewFrame);
