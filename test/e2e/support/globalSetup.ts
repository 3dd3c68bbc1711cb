export { exportPreview as default } from '@test/support/previewServer';
