import type { PostProcessorModule } from 'i18next';

const SHORT_WORD_WITH_SPACE = /(?<=^|\s)([авикосу]|без|во|для|до|за|из|на|не|об|от|по|со) /gi;

/** Joins a short preposition or conjunction to the next word: in Russian, none may end a line. */
export const russianTypography: PostProcessorModule = {
  type: 'postProcessor',
  name: 'russianTypography',
  process: (text) => text.replace(SHORT_WORD_WITH_SPACE, '$1\u00a0'),
};
