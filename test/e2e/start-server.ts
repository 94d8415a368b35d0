export { startPreviewServer as default } from '../../scripts/support/preview';
