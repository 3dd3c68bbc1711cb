export { exportRelease as default } from './exportRelease';
