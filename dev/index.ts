import '@expo/metro-runtime';
import './preview.css';

import { Root } from '@/root';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { createBrowserServices } from './browser-services';
import { createExpoGoServices } from './expo-go-services';

const services = Platform.OS === 'web' ? createBrowserServices() : createExpoGoServices();

registerRootComponent(() => createElement(Root, { services }));
