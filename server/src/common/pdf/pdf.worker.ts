import { defineThreadTask } from '../worker-threads/thread-task.js';
import { renderPdf } from './pdf-document.js';
import { preloadFontTables } from './pdf-fonts.js';
import { renderPosterPdf } from './pdf-poster.js';

preloadFontTables();

export const renderDocument = defineThreadTask(renderPdf);
export const renderPoster = defineThreadTask(renderPosterPdf);
