import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { BrowserApp } from './browser/BrowserApp';
import './browser/system.css';
import { Workbench } from './panel/Workbench';

const onDesktop =
  window === window.top && matchMedia('(min-width: 900px) and (not (pointer: coarse))').matches;

registerRootComponent(onDesktop ? Workbench : BrowserApp);
