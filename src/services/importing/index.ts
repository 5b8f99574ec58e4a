export { checkSubtitleName, checkVideoName, titleFromFileName } from './fileNames';
export { createImporter, type Importer } from './importer';
export type { SubtitleFile } from './subtitleFile';
