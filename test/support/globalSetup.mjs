export { buildPreview as default } from '../../dev/preview/buildPreview.mjs';
