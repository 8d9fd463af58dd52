// Bundles the app for both phones, which catches imports that only the web accepts. It needs no native SDK.
import { exportApp } from './expo';

// The Hermes compiler ships for x86 only.
const bytecode = process.arch === 'x64' ? [] : ['--no-bytecode'];
exportApp(['--platform', 'android', '--platform', 'ios', '--output-dir', 'dist/phones', ...bytecode]);
console.log('Exported the Android and iOS bundles to mobile/dist/phones.');
