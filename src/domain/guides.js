import { AREAS } from './catalog';

const WORDS_PER_MINUTE = 200;

/** Guides belong to no area, so their pictures cycle through the area tints in list order. */
export function getGuideArea(guide, guides) {
  return AREAS[guides.findIndex(({ id }) => id === guide.id) % AREAS.length];
}

export function getReadingMinutes(guide) {
  return Math.ceil(guide.bodyMarkdown.split(/\s+/).length / WORDS_PER_MINUTE);
}
