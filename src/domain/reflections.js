export const getReflectionDraftKey = (childId, weekStart) =>
  `reflection-${childId}-${weekStart}`;

/** Joins two texts as paragraphs. When one merely continues the other, the longer one is enough. */
export function combineReflectionTexts(firstText, secondText) {
  if (firstText.startsWith(secondText)) {
    return firstText;
  }
  return secondText.startsWith(firstText)
    ? secondText
    : `${firstText}\n\n${secondText}`;
}

/**
 * Returns the draft that the editor opens with: `text`, the `baseText` that saving replaces,
 * and the `conflictId` of the conflict that `text` already combines, if any.
 */
export function getInitialReflectionDraft({ reflection, conflict, draft }) {
  if (!conflict) {
    const savedText = reflection?.text ?? '';
    return draft ?? { text: savedText, baseText: savedText };
  }
  if (draft?.conflictId === conflict.id) {
    return draft;
  }
  // A draft that started from the rejected text is a later revision of it.
  const localText =
    draft?.baseText === conflict.localText
      ? draft.text
      : combineReflectionTexts(conflict.localText, draft?.text ?? '');
  return {
    text: combineReflectionTexts(conflict.remoteText, localText),
    baseText: conflict.remoteText,
    conflictId: conflict.id,
  };
}
